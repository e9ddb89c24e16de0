import type { DaySchedule, TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import type { Route } from '@periyol/shared/schemas/route';
import { createContext } from 'react';
import type { RouteChange } from '../../planner/useRoutes';

/** The day on screen and the ways to change it, as every part of the editor gets them. */
export interface Editor {
  route: Route;
  dayIndex: number;
  day: DaySchedule;
  showDay: (dayIndex: number) => void;
  edit: (change: RouteChange) => void;
  /** Undo is the opposite edit rather than an old copy, so that it spares whatever was changed since. */
  editWithUndo: (message: string, change: RouteChange, undo: RouteChange) => void;
}

/** Reaches each row past the list, which would otherwise redraw all of them at every edit. */
export const VisitsContext = createContext<TimedVisit[]>([]);
