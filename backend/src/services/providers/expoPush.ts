import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Pool } from 'undici';
import * as z from 'zod/mini';
import { ServiceError } from '../../core/errors';
import type { Settings } from '../../core/settings';

export type PushMessage = ExpoPushMessage & { to: string };

export interface ExpoPush {
  /** Up to 100 messages. The tickets are by token. */
  send(messages: PushMessage[]): Promise<Map<string, ExpoPushTicket | undefined>>;
  /** Up to 300 ticket ids. One with no receipt yet is left out. */
  receipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>;
}

const TIMEOUT_MS = 10_000;

const mixedProjectsSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

export function isDeadToken(outcome: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return outcome?.status === 'error' && outcome.details?.error === 'DeviceNotRegistered';
}

/** Expo's own message can quote a token, so only its status goes on to the log. */
function fail(error: unknown): never {
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : undefined;
  throw new ServiceError(
    'upstream_failed',
    status ? `Expo push gave no usable reply (status ${status}).` : 'Expo push did not answer.',
  );
}

export function createExpoPush({ expoPushUrl, expoAccessToken }: Settings): ExpoPush | null {
  if (!expoPushUrl) return null;
  // The SDK has no option for an address or a timeout. A pool bound to one origin gives it both.
  const httpAgent = new Pool(new URL(expoPushUrl).origin, {
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });
  const expo = new Expo({ accessToken: expoAccessToken, httpAgent });

  const sendTogether: ExpoPush['send'] = async (messages) => {
    const tickets = await expo.sendPushNotificationsAsync(messages);
    return new Map(messages.map(({ to }, index) => [to, tickets[index]]));
  };

  return {
    receipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds).catch(fail),

    async send(messages) {
      try {
        return await sendTogether(messages);
      } catch (error) {
        // Expo refuses a whole batch for one token of another project, which would hold up everyone after it.
        const { data: refusal } = mixedProjectsSchema.safeParse(error);
        if (!refusal) fail(error);
        const outcomes = await Promise.allSettled(
          Object.values(refusal.details).map((tokens) =>
            sendTogether(messages.filter(({ to }) => tokens.includes(to))),
          ),
        );
        const tickets = outcomes.flatMap((outcome) => ('value' in outcome ? [...outcome.value] : []));
        if (tickets.length === 0) fail(error);
        return new Map(tickets);
      }
    },
  };
}
