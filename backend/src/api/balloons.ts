import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { balloonStatusesSchema, dateQuerySchema, outlookReplySchema } from '@periyol/shared/schemas/balloons';
import { cachedReply } from '../core/cachedReply';
import type { Context } from '../core/context';
import { requireProvider, ServiceError } from '../core/errors';
import type { Api } from '../core/router';
import { balloonStatus } from '../services/balloons/balloonStatus';
import { storedOutlook } from '../services/forecasts/stored';

export function balloonsRouter(api: Api, { db, clock, providers }: Context): void {
  const sendStatus = cachedReply(db, balloonStatusesSchema, (date) => {
    requireProvider(providers.slotAuthority, 'The balloon flag');
    return balloonStatus(db, date || istanbulDate(clock.now()), clock.now());
  });
  const sendOutlook = cachedReply(db, outlookReplySchema, async (date) => {
    requireProvider(providers.openMeteo, 'Weather');
    const outlook = await storedOutlook(db, date || istanbulDate(clock.now()));
    if (!outlook) throw new ServiceError('no_data', 'There is no forecast for that morning.');
    return outlook;
  });

  api.get(
    '/balloon-status',
    {
      schema: {
        summary:
          "The authority's flag for each sector on a morning, with its postings and the 14 mornings before",
        querystring: dateQuerySchema,
        response: { 200: balloonStatusesSchema },
      },
    },
    ({ query }, reply) => sendStatus(reply, query.date),
  );

  api.get(
    '/outlook',
    {
      schema: {
        summary:
          'The forecast around sunrise on a morning and up to seven following ones. It is not official',
        querystring: dateQuerySchema,
        response: { 200: outlookReplySchema },
      },
    },
    ({ query }, reply) => sendOutlook(reply, query.date),
  );
}
