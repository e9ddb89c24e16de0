import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { OutlookReply } from '@periyol/shared/schemas/balloons';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import type { Weather } from '@periyol/shared/schemas/weather';
import { between, eq } from 'drizzle-orm';
import type { Database } from '../../core/database';
import { areaWeather, exchangeRates, outlooks } from '../../models/forecasts';

export async function storedOutlook(db: Database, date: PlainDate): Promise<OutlookReply | undefined> {
  const rows = await db
    .select()
    .from(outlooks)
    .where(between(outlooks.date, date, addDays(date, 7)))
    .orderBy(outlooks.date);
  const [first, ...following] = rows.map(({ value }) => value);
  return first?.date === date ? { ...first, following } : undefined;
}

export async function storedWeather(db: Database, area: string): Promise<Weather | undefined> {
  const [row] = await db.select().from(areaWeather).where(eq(areaWeather.area, area));
  return row?.value;
}

export async function storedRates(db: Database): Promise<ExchangeRate[]> {
  const rows = await db.select().from(exchangeRates).orderBy(exchangeRates.quote);
  return rows.map(({ value }) => value);
}
