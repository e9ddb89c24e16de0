import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ICON_FONT, TEXT_FONTS } from '../src/theme/fonts';
import { SOURCE_FOLDER, writeGenerated } from './output';

// Latin with Turkish, Russian, punctuation and currency signs. Other scripts use the system's font.
const TEXT_RANGES: [number, number][] = [
  [0x20, 0x17f],
  [0x401, 0x451],
  [0x2009, 0x2026],
  [0x202f, 0x203a],
  [0x20a9, 0x20bd],
  [0x2190, 0x2194],
  [0x2212, 0x2212],
  [0x2248, 0x2248],
];

async function writeSubset(name: string, source: string, characters: string): Promise<void> {
  const font = await readFile(require.resolve(source));
  const options = { targetFormat: 'truetype', noLayoutClosure: true } as const;
  await writeGenerated(`fonts/${name}.ttf`, await subsetFont(font, characters, options));
}

/** The icons whose names appear as strings in the app's source, with their characters. */
async function findIcons(): Promise<Record<string, string>> {
  const files = (await readdir(SOURCE_FOLDER, { recursive: true })).filter((file) =>
    /^(?!generated).*\.tsx?$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readFile(path.join(SOURCE_FOLDER, file), 'utf8')));
  const strings = new Set(sources.join('').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const stylesheet = await readFile(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const icons: Record<string, string> = {};
  for (const [, name = '', code = ''] of stylesheet.matchAll(
    /\.mdi-([a-z0-9-]+)::before \{\s+content: "\\(\w+)"/g,
  )) {
    if (strings.has(name)) icons[name] = String.fromCodePoint(parseInt(code, 16));
  }
  return icons;
}

export async function generateFonts(): Promise<void> {
  const letters = TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, step) => first + step),
  );
  for (const [weight, name] of Object.entries(TEXT_FONTS)) {
    const cut = name.replace('Inter-', weight);
    await writeSubset(
      name,
      `@expo-google-fonts/inter/${cut}/Inter_${cut}.ttf`,
      String.fromCodePoint(...letters),
    );
  }
  const icons = await findIcons();
  await writeSubset(
    ICON_FONT,
    '@mdi/font/fonts/materialdesignicons-webfont.ttf',
    Object.values(icons).join(''),
  );
  await writeGenerated('icons.json', JSON.stringify(icons));
}
