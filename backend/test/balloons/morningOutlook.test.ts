import { expect, test } from 'vitest';
import { morningOutlook, type ForecastHour } from '../../src/services/forecasts/morningOutlook';

const calm = {
  windKmh: 5,
  gustKmh: 9,
  rainMm: 0,
  visibilityM: 40_000,
  lowCloudPercent: 10,
  temperatureC: 6,
  dewPointC: 0,
  code: 0,
};

/** The sun rises at about 07:15, so the window is about 06:45 to 09:15. Changes are by local hour. */
function outlookWith(changes: Record<number, Partial<ForecastHour>>, hourCount = 24) {
  const hours = Array.from({ length: hourCount }, (_, hour) => ({
    at: Date.UTC(2026, 10, 9, hour - 3),
    ...calm,
    ...changes[hour],
  }));
  return morningOutlook('2026-11-09', hours, new Date('2026-11-08T17:00:00Z'));
}

test('takes the worst value inside the window and none outside it', () => {
  expect(
    outlookWith({ 6: { windKmh: 40 }, 9: { windKmh: 12, lowCloudPercent: 45 }, 10: { windKmh: 40 } }),
  ).toMatchObject({
    windKmh: 12,
    lowCloudRisk: 0.45,
  });
});

test('gusts and rain belong to the hour before their time', () => {
  expect(
    outlookWith({ 6: { rainMm: 5 }, 10: { gustKmh: 19, rainMm: 0.2 }, 11: { gustKmh: 50 } }),
  ).toMatchObject({
    gustKmh: 19,
    rainMm: 0.2,
    warnings: [],
  });
});

test.each([
  [{}, 0],
  [{ visibilityM: 3000 }, 0.5],
  [{ visibilityM: 280 }, 1],
  [{ dewPointC: 6 }, 0.6],
])('%o is a mist risk of %d', (change, risk) => {
  expect(outlookWith({ 7: change }).mistRisk).toBe(risk);
});

test('names strong gusts, fog, snow and thunder', () => {
  const { warnings } = outlookWith({
    7: { gustKmh: 41, visibilityM: 280 },
    8: { code: 73 },
    9: { code: 95 },
  });
  expect(warnings).toEqual(['gusts', 'fog', 'snow', 'thunder']);
});

test('a missing value or hour stays missing', () => {
  expect(outlookWith({ 8: { visibilityM: null } })).toMatchObject({ mistRisk: null, windKmh: 5 });
  expect(outlookWith({}, 9)).toMatchObject({ windKmh: null, rainMm: null });
});
