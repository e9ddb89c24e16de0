import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const DEFAULT_TILES_DIR = fileURLToPath(new URL('../../../.cache/tiles', import.meta.url));

const serviceUrl = z
  .url({ protocol: /^https?$/, error: 'Give an address that starts with http:// or https://.' })
  // fetch refuses such an address with an error that quotes it, which would put the password in the log.
  .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), 'Give an address with no user name or password in it.')
  .optional();
const baseUrl = serviceUrl.transform((url) => url?.replace(/\/+$/, ''));
const secret = z
  .string()
  .regex(/^[ -~]+$/, 'It must be one line of plain characters.')
  .optional();
const count = z.coerce.number().int().nonnegative();
const commaList = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));
const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Give the addresses or ranges of your proxies, or loopback, linklocal or uniquelocal.',
);

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('Give the address of a PostgreSQL database.')
      .regex(/^postgres(ql)?:\/\//, 'It must start with postgresql://.'),
    HOST: z.string().default('127.0.0.1'),
    PORT: count.max(65_535).default(8080),
    TRUST_PROXY: commaList.pipe(z.array(proxyAddress)),
    CORS_ORIGINS: commaList,
    RATE_LIMIT_PER_MINUTE: count.positive().default(1200),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    SLOT_AUTHORITY_URL: serviceUrl,
    OPEN_METEO_URL: baseUrl,
    FRANKFURTER_URL: baseUrl,
    VALHALLA_URL: baseUrl,
    LANGUAGE_MODEL_URL: baseUrl,
    LANGUAGE_MODEL_NAME: z.string().optional(),
    LANGUAGE_MODEL_KEY: secret,
    AI_DAILY_CEILING: count.default(2000),
    TRANSLATE_DAILY_CEILING: count.default(10_000),
    EXPO_PUSH_URL: baseUrl,
    EXPO_ACCESS_TOKEN: secret,
    MAP_EXTRACT: z.string().optional(),
    TILES_DIR: z.string().default(DEFAULT_TILES_DIR),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    slotAuthorityUrl: env.SLOT_AUTHORITY_URL,
    openMeteoUrl: env.OPEN_METEO_URL,
    frankfurterUrl: env.FRANKFURTER_URL,
    valhallaUrl: env.VALHALLA_URL,
    languageModelUrl: env.LANGUAGE_MODEL_URL,
    languageModelName: env.LANGUAGE_MODEL_NAME,
    languageModelKey: env.LANGUAGE_MODEL_KEY,
    aiDailyCeiling: env.AI_DAILY_CEILING,
    translateDailyCeiling: env.TRANSLATE_DAILY_CEILING,
    expoPushUrl: env.EXPO_PUSH_URL,
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    mapExtract: env.MAP_EXTRACT,
    tilesDir: env.TILES_DIR,
  }));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Reads the variables that .env.example describes. An empty one counts as unset. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const settings = settingsSchema.safeParse(Object.fromEntries(given));
  if (!settings.success) throw new Error(`The settings are not valid:\n${z.prettifyError(settings.error)}`);
  return settings.data;
}
