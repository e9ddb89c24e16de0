import type { HomeCurrency } from '@periyol/shared/rules/homeCurrencies';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import type { FastifyInstance } from 'fastify';
import type { StandInWorld } from './frame';

/** Invented rates, with one lira at 0.025 euro. */
// prettier-ignore
const PER_EURO: Record<HomeCurrency, number> = {
  EUR: 1, TRY: 40, USD: 1.1, GBP: 0.85, AED: 4, ARS: 1400, AUD: 1.7, AZN: 1.9, BRL: 6, CAD: 1.5, CHF: 0.95,
  CLP: 1050, CNY: 8, COP: 4500, CZK: 25, DKK: 7.5, EGP: 55, HKD: 8.6, HUF: 400, IDR: 18_000, ILS: 4, INR: 95,
  JOD: 0.78, JPY: 140.48, KRW: 1296, KWD: 0.2848, KZT: 560, MAD: 10.5, MXN: 21, MYR: 4.8, NOK: 11.5, NZD: 1.9,
  PHP: 63, PKR: 310, PLN: 4.3, QAR: 4, RON: 5, RUB: 95, SAR: 4.1, SEK: 11, SGD: 1.45, THB: 37, TWD: 35,
  UAH: 46, ZAR: 20,
};

export function frankfurterStandIn(
  server: FastifyInstance,
  { clock }: StandInWorld,
): { perEuro: Record<string, number> } {
  const controls = { perEuro: { ...PER_EURO } };
  server.get<{ Querystring: { base?: string } }>('/v2/rates', ({ query: { base = 'EUR' } }, reply) => {
    if (base !== 'EUR')
      return reply.code(422).send({ status: 422, message: 'The stand-in has euro rates only' });
    const date = istanbulDate(clock.now());
    return reply.send(Object.entries(controls.perEuro).map(([quote, rate]) => ({ date, base, quote, rate })));
  });
  return controls;
}
