import { isBeforeFive } from '@periyol/shared/rules/balloons/balloonFlag';
import { GOREME } from '@periyol/shared/rules/geo';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { addDays } from '@periyol/shared/rules/plainDate';
import { MAIN_AREA } from '@periyol/shared/schemas/weather';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { areaWeather, exchangeRates, outlooks } from '../../models/forecasts';
import { currentGuide } from '../editions';
import { recordRead } from '../providerReads';
import { FORECAST_DAYS } from '../providers/openMeteo';
import { morningOutlook } from './morningOutlook';
import { storedOutlook } from './stored';

const newValue = { value: sql`excluded.value` };

export async function refreshForecasts(context: Context): Promise<void> {
  const { db } = context;
  const { openMeteo } = context.providers;
  if (!openMeteo) return;
  await recordRead(context, 'openMeteo', async (now) => {
    const today = istanbulDate(now);
    const hours = await openMeteo.hours(GOREME);
    const kept = await storedOutlook(db, today);
    // Until 05:00 this morning keeps the outlook that visitors went to bed with.
    const keepsToday =
      isBeforeFive(now) &&
      kept !== undefined &&
      istanbulDate(new Date(kept.fetchedAt)) === addDays(today, -1);
    const mornings = Array.from({ length: FORECAST_DAYS }, (_, day) => addDays(today, day))
      .slice(keepsToday ? 1 : 0)
      .map((date) => ({ date, value: morningOutlook(date, hours, now) }));
    await db.insert(outlooks).values(mornings).onConflictDoUpdate({ target: outlooks.date, set: newValue });

    for (const region of (await currentGuide(db))?.regions ?? [{ id: MAIN_AREA, ...GOREME }]) {
      const value = { area: region.id, fetchedAt: now.toISOString(), ...(await openMeteo.weather(region)) };
      await db
        .insert(areaWeather)
        .values({ area: region.id, value })
        .onConflictDoUpdate({ target: areaWeather.area, set: newValue });
    }
  });
}

export async function refreshRates(context: Context): Promise<void> {
  const { frankfurter } = context.providers;
  if (!frankfurter) return;
  await recordRead(context, 'frankfurter', async (now) => {
    const rates = await frankfurter.liraRates();
    await context.db
      .insert(exchangeRates)
      .values(rates.map((rate) => ({ quote: rate.quote, value: { ...rate, fetchedAt: now.toISOString() } })))
      .onConflictDoUpdate({ target: exchangeRates.quote, set: newValue });
  });
}
