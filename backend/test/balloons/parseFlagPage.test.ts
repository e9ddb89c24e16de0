import { FLAG_COLOURS, SECTORS } from '@periyol/shared/rules/balloons/sectors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAINTENANCE_PAGE, renderFlagPage } from '../../../dev/standIns/flagPage';
import { parseFlagPage } from '../../src/services/balloons/parseFlagPage';
import { greenDawn } from './days';

const { page } = greenDawn;

test("the page's times are UTC", () => {
  expect(page).toContain('09.11.2026 - 03:45 - 07:00');
  expect(parseFlagPage(page)[1]).toEqual({
    sector: 'B',
    flag: 'green',
    postedAt: new Date('2026-11-09T06:39:00+03:00'),
    validFrom: new Date('2026-11-09T06:45:00+03:00'),
    validUntil: new Date('2026-11-09T10:00:00+03:00'),
  });
});

test.each([
  [
    'a legend and a secondary area',
    `<img src="a/red-flag.png">${page}<div class="second-left"><h4>2.AREA</h4></div>`,
  ],
  ['hard spaces and long dashes', page.replaceAll(' - ', '&nbsp;–&nbsp;')],
  ['no leading zeros', page.replaceAll('09.11.', '9.11.').replaceAll('03:', '3.')],
  ['a byte order mark and Windows line ends', `\ufeff${page.replaceAll('\n', '\r\n')}`],
])('%s change nothing', (_, variant) => {
  expect(parseFlagPage(variant)).toEqual(parseFlagPage(page));
});

test.each([
  ['a maintenance page', MAINTENANCE_PAGE, /card for sector A/],
  ['a missing sector', page.replace('SECTOR C', 'SECTOR D'), /card for sector C/],
  ['a repeated sector', page.replace('SECTOR B', 'SECTOR A'), /card for sector A/],
  ['an unknown image', page.replace('green-flag', 'blue-flag'), /known flag image/],
  ['a day that does not exist', page.replace('09.11.', '31.11.'), /not a real date/],
  ['a backwards window', page.replace('07:00', '02:00'), /ends before it opens/],
  ['a missing window', page.replace(' - 07:00', ''), /no readable/],
])('%s is a failed read', (_, broken, reason) => {
  expect(() => parseFlagPage(broken)).toThrow(reason);
});

test('any board is read back as it was posted, in either language', () => {
  const posting = fc
    .tuple(fc.constantFrom(...FLAG_COLOURS), fc.nat(1500), fc.nat(700), fc.nat(700), fc.nat(1200))
    .map(([flag, day, opens, length, lead]) => ({
      flag,
      postedAt: new Date(Date.UTC(2026, 0, day, 0, opens - lead)),
      validFrom: new Date(Date.UTC(2026, 0, day, 0, opens)),
      validUntil: new Date(Date.UTC(2026, 0, day, 0, opens + length + 1)),
    }));
  fc.assert(
    fc.property(
      fc.record({ A: posting, B: posting, C: posting }),
      fc.constantFrom('en', 'tr'),
      (board, lang) => {
        expect(parseFlagPage(renderFlagPage(board, lang))).toEqual(
          SECTORS.map((sector) => ({ sector, ...board[sector] })),
        );
      },
    ),
    { seed: 4 },
  );
});

test('a page cut off before its last window never gives flags', () => {
  fc.assert(
    fc.property(fc.nat(page.lastIndexOf('07:00') + 4), (length) => {
      expect(() => parseFlagPage(page.slice(0, length))).toThrow();
    }),
    { seed: 4 },
  );
});
