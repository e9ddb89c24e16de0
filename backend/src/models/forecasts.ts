import type { FlightOutlook } from '@periyol/shared/schemas/balloons';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import type { Weather } from '@periyol/shared/schemas/weather';
import { date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const outlooks = pgTable('outlooks', {
  date: date().primaryKey(),
  value: jsonb().$type<FlightOutlook>().notNull(),
});

export const areaWeather = pgTable('area_weather', {
  area: text().primaryKey(),
  value: jsonb().$type<Weather>().notNull(),
});

export const exchangeRates = pgTable('exchange_rates', {
  quote: text().primaryKey(),
  value: jsonb().$type<ExchangeRate>().notNull(),
});
