import { istanbulDate, istanbulInstant } from '@periyol/shared/rules/istanbulTime';
import type { FastifyInstance } from 'fastify';
import type { StandInWorld } from './frame';

type Variables = Record<string, number | null>;

const HOUR = 3600;
const DAY = 24 * HOUR;

const KINDS_OF_WEATHER = [
  { code: 0, wind: 6, rain: 0, cloud: 5 },
  { code: 2, wind: 12, rain: 0, cloud: 20 },
  { code: 1, wind: 8, rain: 0, cloud: 10 },
  { code: 61, wind: 21, rain: 0.3, cloud: 80 },
  { code: 3, wind: 9, rain: 0, cloud: 45 },
] as const;

/** Invented weather, which follows the season and the hour and repeats every five days. */
function weatherAt(seconds: number, latitude: number): Variables {
  const days = (seconds + 3 * HOUR) / DAY;
  const { code, wind, rain, cloud } = KINDS_OF_WEATHER[Math.floor(days) % 5] ?? KINDS_OF_WEATHER[0];
  const mean = 12 - 11 * Math.cos(((days - 20) / 365.25) * 2 * Math.PI) - cloud / 25 + (latitude - 38.6) * 6;
  const temperature = Math.round(mean + 6 * Math.cos((days - 0.625) * 2 * Math.PI));
  return {
    weather_code: code,
    temperature_2m: temperature,
    apparent_temperature: temperature - 2,
    dew_point_2m: temperature - 4,
    relative_humidity_2m: 55 + cloud / 5,
    wind_speed_10m: wind,
    wind_gusts_10m: Math.round(wind * 1.6),
    precipitation: rain,
    visibility: 30_000,
    cloud_cover_low: cloud,
    temperature_2m_max: Math.round(mean + 6),
    temperature_2m_min: Math.round(mean - 6),
    precipitation_sum: Math.round(rain * 24),
    wind_speed_10m_max: wind,
  };
}

/** `overrides` fixes a variable, by Open-Meteo's name for it, at every hour. */
export function openMeteoStandIn(server: FastifyInstance, { clock }: StandInWorld): { overrides: Variables } {
  const controls = { overrides: {} };
  server.get<{ Querystring: Partial<Record<string, string>> }>('/v1/forecast', ({ query }, reply) => {
    const latitude = Number(query.latitude);
    const at = (seconds: number): Variables => ({ ...weatherAt(seconds, latitude), ...controls.overrides });
    const asked = (block: string): string[] => query[block]?.split(',') ?? [];
    const unknown = ['current', 'hourly', 'daily'].flatMap(asked).find((name) => !(name in at(0)));
    if (unknown || query.timeformat !== 'unixtime') {
      return reply.code(400).send({ error: true, reason: `The stand-in has no ${unknown ?? 'ISO times'}` });
    }

    const now = Math.floor(clock.now().getTime() / 900_000) * 900;
    const midnight = istanbulInstant(istanbulDate(clock.now()), '00:00').getTime() / 1000;
    const series = (block: string, step: number): object => {
      const length = (Number(query.forecast_days ?? 7) * DAY) / step;
      const time = Array.from({ length }, (_, index) => midnight + index * step);
      return {
        time,
        ...Object.fromEntries(asked(block).map((name) => [name, time.map((each) => at(each)[name])])),
      };
    };
    return reply.send({
      latitude,
      longitude: Number(query.longitude),
      utc_offset_seconds: 3 * HOUR,
      timezone: query.timezone,
      current: query.current && {
        time: now,
        interval: 900,
        ...Object.fromEntries(asked('current').map((name) => [name, at(now)[name]])),
      },
      hourly: query.hourly && series('hourly', HOUR),
      daily: query.daily && series('daily', DAY),
    });
  });
  return controls;
}
