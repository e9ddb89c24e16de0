import { expect, test } from 'vitest';
import { formatMoney, usableRate } from '../src/rules/money';
import { readTypedAmount } from '../src/rules/typedAmount';

test.each([
  [650 * 32.4, 'KRW', '₩21,060'],
  [650 * 3.512, 'JPY', '¥2,283'],
  [650 * 0.00712, 'KWD', 'KWD\u00a04.628'],
  [650 * 0.025, 'EUR', '€16.25'],
  [650, 'TRY', '650\u00a0TL'],
  [1250.5, 'TRY', '1,250.50\u00a0TL'],
])('%d %s has the decimals of its currency', (amount, currency, shown) => {
  expect(formatMoney(amount, currency, 'en')).toBe(shown);
});

const fridaysRate = { quote: 'EUR', date: '2027-05-07', fetchedAt: '2027-05-09T08:00:00Z' };

test.each([
  ["Friday's rate fetched on Sunday", fridaysRate, 'EUR', '2027-05-10T07:59:00Z', true],
  ['a rate fetched 24 hours ago', fridaysRate, 'EUR', '2027-05-10T08:00:00Z', false],
  ['a clock days behind', fridaysRate, 'EUR', '2027-05-01T08:00:00Z', false],
  ['another currency', fridaysRate, 'KRW', '2027-05-09T09:00:00Z', false],
  [
    'a rate carried for two weeks',
    { ...fridaysRate, date: '2027-04-25' },
    'EUR',
    '2027-05-09T09:00:00Z',
    false,
  ],
])('%s', (_, rate, currency, now, isUsable) => {
  expect(usableRate([rate], currency, new Date(now))).toBe(isUsable ? rate : null);
});

test.each([
  ['1.250,50', 'TRY', 1250.5],
  ['1,250', 'EUR', 1250],
  ['4.628', 'KWD', 4.628],
  [' ٦٥٠ ', 'TRY', 650],
  ['１２．５', 'TRY', 12.5],
  ['12,', 'TRY', 12],
  ['.5', 'EUR', 0.5],
  ['-5', 'TRY', null],
  ['1e9', 'TRY', null],
  ['10000000', 'TRY', null],
])('"%s" typed in %s is %s', (text, currency, amount) => {
  expect(readTypedAmount(text, currency)).toBe(amount);
});
