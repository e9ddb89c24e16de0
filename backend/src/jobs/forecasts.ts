import type { Context } from '../core/context';
import { refreshForecasts, refreshRates } from '../services/forecasts/refresh';
import { startRecurring } from './recurring';

export async function startForecastJobs(context: Context): Promise<void> {
  await startRecurring(context, 'forecasts', '*/30 * * * *', refreshForecasts);
  await startRecurring(context, 'exchange-rates', '5 * * * *', refreshRates);
}
