import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ICON_FONT, TEXT_FONTS } from '../src/theme/fonts';

const POSTSCRIPT_NAME = 6;

function postScriptName(font) {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const records = Array.from({ length: table.readUInt16BE(2) }, (_, index) => table.subarray(6 + 12 * index));
  const record = records.find((each) => each.readUInt16BE(6) === POSTSCRIPT_NAME);
  const start = table.readUInt16BE(4) + record.readUInt16BE(10);
  return new TextDecoder('utf-16be').decode(table.subarray(start, start + record.readUInt16BE(8)));
}

test.each([...Object.values(TEXT_FONTS), ICON_FONT])(
  '%s is the same font to Android and to iOS',
  (family) => {
    expect(
      postScriptName(readFileSync(new URL(`../src/generated/fonts/${family}.ttf`, import.meta.url))),
    ).toBe(family);
  },
);
