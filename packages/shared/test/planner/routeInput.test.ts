import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePoint } from '../../src/rules/planner/parsePoint';
import { parseVisitMinutes } from '../../src/rules/planner/parseVisitMinutes';
import { ownNameSchema, phoneSchema, staySchema } from '../../src/schemas/route';
import { hotel, SEEDED } from './fixtures';

describe('parseVisitMinutes', () => {
  it.each(['90', '٩٠', '۹۰', '９０', ' 90 ', '090', '\u200f٩٠'])('reads %j as 90', (text) => {
    expect(parseVisitMinutes(text)).toBe(90);
  });

  it.each(['٤', '9x', '', '601', '-90', '1.5', '1,5', '1e2', '0x20', '9 0', '1:30'])('refuses %j', (text) => {
    expect(parseVisitMinutes(text)).toBeNull();
  });

  it('accepts exactly the whole numbers from 5 to 600', () => {
    fc.assert(
      fc.property(fc.integer({ min: -10, max: 700 }), (minutes) => {
        expect(parseVisitMinutes(String(minutes))).toBe(minutes >= 5 && minutes <= 600 ? minutes : null);
      }),
      { ...SEEDED, examples: [[4], [5], [600], [601]] },
    );
  });
});

describe('parsePoint', () => {
  it('reads degrees whose zeros were left off', () =>
    expect(parsePoint('38.7,34.85')).toEqual({ lat: 38.7, lon: 34.85 }));

  it.each([
    '38.6431, 34.8289',
    '34.8289 38.6431',
    '38,6431; 34,8289',
    '38.6431° N, 34.8289° E',
    '٣٨٫٦٤٣١، ٣٤٫٨٢٨٩',
    'https://maps.example/?ll=38.6431%2C34.8289',
    'https://maps.example/@38.6431,34.8289,16.75z',
    'https://maps.example/place/Hotel/@38.6501,34.8001,17z/data=!3d38.6431!4d34.8289',
  ])('reads %s', (text) => expect(parsePoint(text)).toEqual({ lat: 38.6431, lon: 34.8289 }));

  it.each(['41.0082, 28.9784', '38.6431', 'Göreme', `38°38'38.64"N 34°49'34.82"E`])('refuses %s', (text) => {
    expect(parsePoint(text)).toBeNull();
  });
});

describe('a name', () => {
  it('is measured in characters once composed, not in code units', () => {
    expect(ownNameSchema.safeParse(`${'a'.repeat(59)}黄`).success).toBe(true);
    expect(ownNameSchema.safeParse('𠮷'.repeat(60)).success).toBe(true);
    expect(ownNameSchema.safeParse('괴'.normalize('NFD').repeat(60)).success).toBe(true);
    expect(ownNameSchema.safeParse('a'.repeat(61)).success).toBe(false);
  });

  it('becomes one trimmed line, and cannot be blank', () => {
    expect(ownNameSchema.parse('  Our\r\nweekend\u0000 ')).toBe('Our weekend');
    expect(ownNameSchema.safeParse(' \n ').success).toBe(false);
  });
});

describe('a phone number', () => {
  it.each([
    '+90 384 271 00 00',
    '+90 (0) 384 271-00-00',
    '＋９０ ３８４ ２７１ ００００',
    '\u202a+٩٠ 384.271.0000\u202c',
  ])('is read from %j', (text) => expect(phoneSchema.parse(text)).toBe('+903842710000'));

  it.each(['call us', '12', '+90384271;ext=1', '*#06#'])('is not read from %j', (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  });
});

it('refuses a stay that ends before it begins, or lies outside the region', () => {
  expect(staySchema.safeParse(hotel).success).toBe(true);
  expect(staySchema.safeParse({ ...hotel, checkIn: '2027-05-12', checkOut: '2027-05-10' }).success).toBe(
    false,
  );
  expect(staySchema.safeParse({ ...hotel, point: { lat: 34.8, lon: 38.6 } }).success).toBe(false);
});
