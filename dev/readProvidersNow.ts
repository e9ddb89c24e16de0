import type { Context } from '@periyol/backend/core/context';
import { withLock } from '@periyol/backend/core/database';
import { flagPostings } from '@periyol/backend/models/balloons';
import { readFlags } from '@periyol/backend/services/balloons/readFlags';
import { refreshForecasts, refreshRates } from '@periyol/backend/services/forecasts/refresh';
import { deliverNews } from '@periyol/backend/services/push/deliver';
import { SECTORS } from '@periyol/shared/rules/balloons/sectors';
import type { StandIns } from './standIns';
import { boardsUpTo } from './standIns/flagDays';

/** Does at once what the jobs would have done by now, for use after the simulated clock or day has changed. */
export async function readProvidersNow(context: Context, { slotAuthority }: StandIns): Promise<void> {
  const { url, controls, fault } = slotAuthority;
  if (context.settings.slotAuthorityUrl === url && !controls.page && fault === 'none') {
    const boards = boardsUpTo(context.clock.now(), controls.day);
    await withLock(context.db, 'flag postings', async (tx) => {
      await tx.delete(flagPostings);
      await tx
        .insert(flagPostings)
        .values(boards.flatMap((board) => SECTORS.map((sector) => ({ sector, ...board[sector] }))));
    });
  }
  await Promise.all([readFlags(context), refreshForecasts(context), refreshRates(context)]);
  await deliverNews(context).catch((err: unknown) => context.log.warn({ err }, 'A push was not sent'));
}
