import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rateOutlook } from '../src/rules/balloons/outlook';

const atTheLimit = { windKmh: 10, gustKmh: 15, rainMm: 0, mistRisk: 0.29, lowCloudRisk: 0.29 };
const measures = Object.keys(atTheLimit) as (keyof typeof atTheLimit)[];

test.each([
  [{}, 'good'],
  [{ windKmh: 10.1 }, 'marginal'],
  [{ gustKmh: 41 }, 'marginal'],
  [{ mistRisk: 0.3 }, 'marginal'],
  [{ lowCloudRisk: 0.3 }, 'marginal'],
  [{ windKmh: 18, rainMm: 0.5 }, 'marginal'],
  [{ windKmh: 18.1 }, 'poor'],
  [{ rainMm: 0.6 }, 'poor'],
])('%o rates %s', (change, rating) => {
  expect(rateOutlook({ ...atTheLimit, ...change })).toBe(rating);
});

test.each(measures)('a missing %s gives no rating', (measure) => {
  expect(rateOutlook({ ...atTheLimit, [measure]: null })).toBeNull();
  expect(rateOutlook({ ...atTheLimit, [measure]: NaN })).toBeNull();
});

test('worse weather never rates better', () => {
  const amount = fc.double({ min: 0, max: 20, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(...measures), amount, amount, (measure, value, more) => {
      const rank = (each: number) =>
        ['good', 'marginal', 'poor'].indexOf(String(rateOutlook({ ...atTheLimit, [measure]: each })));
      expect(rank(value + more)).toBeGreaterThanOrEqual(rank(value));
    }),
    { seed: 4 },
  );
});
