import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { OUTLOOK_WARNINGS, type OutlookWarning } from '@periyol/shared/rules/balloons/outlook';
import { HOUR_MS, MINUTE_MS, type PlainDate } from '@periyol/shared/rules/plainDate';
import { skyOf } from '@periyol/shared/rules/balloons/sky';
import { sunTimes } from '@periyol/shared/rules/sun';
import type { FlightOutlook } from '@periyol/shared/schemas/balloons';

type Measure = number | null;

export interface ForecastHour {
  at: number;
  windKmh: Measure;
  visibilityM: Measure;
  lowCloudPercent: Measure;
  temperatureC: Measure;
  dewPointC: Measure;
  code: Measure;
  /** These two cover the hour that ends at `at`. */
  gustKmh: Measure;
  rainMm: Measure;
}

const STRONG_GUST_KMH = 30;
const FOG_M = 1000;
const MIST_M = 5000;
const DRY_SPREAD_C = 2.5;
/** Saturated air alone makes mist possible, not certain. */
const SATURATED_RISK = 0.6;

function withinZeroAndOne(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function mistRisk({ visibilityM, temperatureC, dewPointC }: ForecastHour): Measure {
  if (visibilityM === null || temperatureC === null || dewPointC === null) return null;
  const fromVisibility = withinZeroAndOne((MIST_M - visibilityM) / (MIST_M - FOG_M));
  const fromSpread = SATURATED_RISK * withinZeroAndOne(1 - (temperatureC - dewPointC) / DRY_SPREAD_C);
  return Number(Math.max(fromVisibility, fromSpread).toFixed(2));
}

/** The worst values from 30 minutes before sunrise to two hours after. One missing hour leaves a value unknown. */
export function morningOutlook(date: PlainDate, forecast: ForecastHour[], fetchedAt: Date): FlightOutlook {
  const { sunrise } = sunTimes(date);
  const firstHour = Math.ceil((sunrise.getTime() - 30 * MINUTE_MS) / HOUR_MS);
  const end = sunrise.getTime() / HOUR_MS + 2;
  const hoursUpTo = (lastHour: number): (ForecastHour | undefined)[] =>
    Array.from({ length: lastHour - firstHour + 1 }, (_, index) =>
      forecast.find(({ at }) => at === (firstHour + index) * HOUR_MS),
    );
  const [inside, overlapping] = [hoursUpTo(Math.floor(end)), hoursUpTo(Math.ceil(end))];
  const worst = (hours: typeof inside, measure: (hour: ForecastHour) => Measure): Measure => {
    const values = hours.map((hour) => (hour ? measure(hour) : null));
    return values.every((value) => value !== null) ? Math.max(0, ...values) : null;
  };

  const skies = inside.map((hour) => skyOf(hour?.code ?? null));
  const applies: Record<OutlookWarning, boolean> = {
    gusts: overlapping.some((hour) => (hour?.gustKmh ?? 0) >= STRONG_GUST_KMH),
    fog: skies.includes('fog') || inside.some((hour) => (hour?.visibilityM ?? Infinity) < FOG_M),
    snow: skies.includes('snow'),
    thunder: skies.includes('thunder'),
  };

  return {
    date,
    sunrise: istanbulTime(sunrise),
    windKmh: worst(inside, (hour) => hour.windKmh),
    gustKmh: worst(overlapping, (hour) => hour.gustKmh),
    rainMm: worst(overlapping, (hour) => hour.rainMm),
    mistRisk: worst(inside, mistRisk),
    lowCloudRisk: worst(inside, ({ lowCloudPercent }) =>
      lowCloudPercent === null ? null : withinZeroAndOne(lowCloudPercent / 100),
    ),
    warnings: OUTLOOK_WARNINGS.filter((warning) => applies[warning]),
    fetchedAt: fetchedAt.toISOString(),
  };
}
