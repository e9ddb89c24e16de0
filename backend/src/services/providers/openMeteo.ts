import type { Point } from '@periyol/shared/rules/geo';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { REGION_ZONE } from '@periyol/shared/rules/plainDate';
import type { Weather } from '@periyol/shared/schemas/weather';
import * as z from 'zod/mini';
import type { Settings } from '../../core/settings';
import type { ForecastHour } from '../forecasts/morningOutlook';
import { fetchJson } from './upstream';

export interface OpenMeteo {
  hours(point: Point): Promise<ForecastHour[]>;
  weather(point: Point): Promise<Pick<Weather, 'current' | 'days'>>;
}

export const FORECAST_DAYS = 8;

const value = z.nullable(z.number());
const column = z.array(value);
/** In seconds, so milliseconds do not fit. */
const times = z.array(z.uint32()).check(z.minLength(1));

const hourlySchema = z.object({
  wind_speed_10m: column,
  wind_gusts_10m: column,
  precipitation: column,
  visibility: column,
  cloud_cover_low: column,
  temperature_2m: column,
  dew_point_2m: column,
  weather_code: column,
});
const currentSchema = z.object({
  weather_code: value,
  temperature_2m: value,
  apparent_temperature: value,
  wind_speed_10m: value,
  relative_humidity_2m: value,
});
const dailySchema = z.object({
  weather_code: column,
  temperature_2m_max: column,
  temperature_2m_min: column,
  precipitation_sum: column,
  wind_speed_10m_max: column,
});
const hoursReply = z.object({ hourly: z.extend(hourlySchema, { time: times }) });
const weatherReply = z.object({ current: currentSchema, daily: z.extend(dailySchema, { time: times }) });

function variablesOf({ shape }: z.ZodMiniObject): string {
  return Object.keys(shape).join();
}

export function createOpenMeteo({ openMeteoUrl }: Settings): OpenMeteo | null {
  if (!openMeteoUrl) return null;

  function forecast<T>(
    { lat, lon }: Point,
    query: Record<string, string>,
    reply: z.ZodMiniType<T>,
  ): Promise<T> {
    const parameters = new URLSearchParams({
      latitude: String(lat),
      longitude: String(lon),
      timezone: REGION_ZONE,
      // Its ISO times carry no offset.
      timeformat: 'unixtime',
      ...query,
    });
    return fetchJson(
      { name: 'Open-Meteo', url: `${openMeteoUrl}/v1/forecast?${parameters.toString()}` },
      reply,
    );
  }

  return {
    async hours(point) {
      const query = { hourly: variablesOf(hourlySchema), forecast_days: String(FORECAST_DAYS) };
      const { hourly } = await forecast(point, query, hoursReply);
      return hourly.time.map((seconds, index) => ({
        at: seconds * 1000,
        windKmh: hourly.wind_speed_10m[index] ?? null,
        gustKmh: hourly.wind_gusts_10m[index] ?? null,
        rainMm: hourly.precipitation[index] ?? null,
        visibilityM: hourly.visibility[index] ?? null,
        lowCloudPercent: hourly.cloud_cover_low[index] ?? null,
        temperatureC: hourly.temperature_2m[index] ?? null,
        dewPointC: hourly.dew_point_2m[index] ?? null,
        code: hourly.weather_code[index] ?? null,
      }));
    },

    async weather(point) {
      const query = {
        current: variablesOf(currentSchema),
        daily: variablesOf(dailySchema),
        forecast_days: '3',
      };
      const { current, daily } = await forecast(point, query, weatherReply);
      return {
        current: {
          code: current.weather_code,
          temperatureC: current.temperature_2m,
          feelsLikeC: current.apparent_temperature,
          windKmh: current.wind_speed_10m,
          humidityPercent: current.relative_humidity_2m,
        },
        days: daily.time.map((seconds, index) => ({
          date: istanbulDate(new Date(seconds * 1000)),
          code: daily.weather_code[index] ?? null,
          highC: daily.temperature_2m_max[index] ?? null,
          lowC: daily.temperature_2m_min[index] ?? null,
          rainMm: daily.precipitation_sum[index] ?? null,
          windKmh: daily.wind_speed_10m_max[index] ?? null,
        })),
      };
    },
  };
}
