import { zodResolver } from '@hookform/resolvers/zod';
import type { Point } from '@periyol/shared/rules/geo';
import { NEW_STOP } from '@periyol/shared/rules/planner/newRoute';
import { parseVisitMinutes } from '@periyol/shared/rules/planner/parseVisitMinutes';
import { stopSchema, type Stop } from '@periyol/shared/schemas/route';
import * as z from 'zod/mini';
import type { OwnStopKind } from '../../navigation/screens/planner';

const SUGGESTED_MINUTES: Record<OwnStopKind, number> = { flight: 210, booking: 120, pin: 30, break: 60 };

/** The fields of every kind of stop. The schema keeps those that the kind has. */
export interface StopDraft extends Pick<Stop, 'id' | 'kind' | 'name' | 'travelMode' | 'done'> {
  visitMinutes: string;
  point: Point | null;
  time: string | null;
  isFlight: boolean;
  reference: string;
  phone: string;
}

export const stopResolver = zodResolver(
  z.pipe(
    z.transform((draft: StopDraft): unknown => ({
      ...draft,
      visitMinutes: parseVisitMinutes(draft.visitMinutes),
    })),
    stopSchema,
  ),
);

export function stopDraft(kind: OwnStopKind, known: Stop | Pick<Stop, 'id' | 'name'>): StopDraft {
  return {
    ...NEW_STOP,
    kind: kind === 'flight' ? 'booking' : kind,
    isFlight: kind === 'flight',
    point: null,
    time: null,
    reference: '',
    phone: '',
    ...known,
    visitMinutes: String('visitMinutes' in known ? known.visitMinutes : SUGGESTED_MINUTES[kind]),
  };
}
