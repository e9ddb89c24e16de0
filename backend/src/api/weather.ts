import { weatherQuerySchema, weatherSchema } from '@periyol/shared/schemas/weather';
import { cachedReply } from '../core/cachedReply';
import type { Context } from '../core/context';
import { requireProvider, ServiceError } from '../core/errors';
import type { Api } from '../core/router';
import { currentGuide } from '../services/editions';
import { storedWeather } from '../services/forecasts/stored';

export function weatherRouter(api: Api, { db, providers }: Context): void {
  const sendWeather = cachedReply(db, weatherSchema, async (area) => {
    requireProvider(providers.openMeteo, 'Weather');
    const weather = await storedWeather(db, area);
    if (weather) return weather;
    throw (await currentGuide(db))?.regions.every(({ id }) => id !== area)
      ? new ServiceError('not_found', 'The guide has no such area.')
      : new ServiceError('no_data', 'There is no weather for that area yet.');
  });

  api.get(
    '/weather',
    {
      schema: {
        summary:
          "Current conditions and three days for one of the guide's regions. Data by Open-Meteo, CC BY 4.0",
        querystring: weatherQuerySchema,
        response: { 200: weatherSchema },
      },
    },
    ({ query }, reply) => sendWeather(reply, query.area),
  );
}
