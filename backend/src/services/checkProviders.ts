import { GOREME } from '@periyol/shared/rules/geo';
import { istanbulDate, istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { addDays } from '@periyol/shared/rules/plainDate';
import * as z from 'zod';
import { explainError } from '../core/process';
import { morningOutlook } from './forecasts/morningOutlook';
import type { Providers } from './providers';

const AVANOS = { lat: 38.715, lon: 34.84667 };
const NO_SUCH_TICKET = '00000000-0000-4000-8000-000000000000';

function local(instant: Date): string {
  return `${istanbulDate(instant)} ${istanbulTime(instant)}`;
}

const CHECKS: {
  [Name in keyof Providers]: (provider: NonNullable<Providers[Name]>, now: Date) => Promise<unknown>;
} = {
  slotAuthority: async (authority) =>
    (await authority.readPostings()).map(
      ({ sector, flag, postedAt, validFrom, validUntil }) =>
        `Sector ${sector}: ${flag}, ${local(validFrom)}–${istanbulTime(validUntil)}, posted ${local(postedAt)} (Istanbul time)`,
    ),
  openMeteo: async (openMeteo, now) => ({
    tomorrow: morningOutlook(addDays(istanbulDate(now), 1), await openMeteo.hours(GOREME), now),
    ...(await openMeteo.weather(GOREME)),
  }),
  frankfurter: async (frankfurter) =>
    (await frankfurter.liraRates()).map(({ quote, rate, date }) => `1 TRY = ${rate} ${quote} on ${date}`),
  valhalla: async (valhalla) => ({ goremeToAvanosByCar: await valhalla.route(GOREME, AVANOS, 'drive') }),
  languageModel: (model) =>
    model.complete({
      name: 'check',
      instructions: 'Translate the Turkish text into English.',
      input: { text: 'Günaydın' },
      reply: z.object({ translation: z.string() }),
      maxTokens: 50,
    }),
  // Asking for a receipt proves the address without sending anyone a push.
  expoPush: async (expoPush) => ({ receipts: await expoPush.receipts([NO_SUCH_TICKET]) }),
};

interface Finding {
  provider: keyof Providers;
  outcome: 'ok' | 'failed' | 'not set';
  understood?: unknown;
}

async function check<Name extends keyof Providers>(
  provider: Name,
  client: Providers[Name],
  now: Date,
): Promise<Finding> {
  if (!client) return { provider, outcome: 'not set' };
  try {
    return { provider, outcome: 'ok', understood: await CHECKS[provider](client, now) };
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    return {
      provider,
      outcome: 'failed',
      understood: [error, cause].filter(Boolean).map(explainError).join('\n'),
    };
  }
}

export function checkProviders(providers: Providers, now: Date): Promise<Finding[]> {
  return Promise.all(
    (Object.keys(CHECKS) as (keyof Providers)[]).map((name) => check(name, providers[name], now)),
  );
}
