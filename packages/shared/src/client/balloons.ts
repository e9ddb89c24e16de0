import type { PlainDate } from '../rules/plainDate';
import {
  balloonStatusesSchema,
  outlookReplySchema,
  type BalloonStatus,
  type OutlookReply,
} from '../schemas/balloons';
import type { Transport } from './transport';

export function balloonsCalls(transport: Transport): {
  status(date: PlainDate): Promise<BalloonStatus[]>;
  outlook(date: PlainDate): Promise<OutlookReply>;
} {
  return {
    status: (date) => transport.get('/balloon-status', balloonStatusesSchema, { date }),
    outlook: (date) => transport.get('/outlook', outlookReplySchema, { date }),
  };
}
