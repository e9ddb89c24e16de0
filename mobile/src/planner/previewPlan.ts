import { scheduleRoute, type DaySchedule } from '@periyol/shared/rules/planner/daySchedule';
import type { LocalGuide, Localized } from '@periyol/shared/rules/guide/localize';
import { routeFromPlan } from '@periyol/shared/rules/planner/newRoute';
import type { ReadyPlan } from '@periyol/shared/schemas/readyPlan';

/** The days of a ready-made plan, from a copy that is never kept. */
export function previewPlan(plan: Localized<ReadyPlan>, guide: LocalGuide): DaySchedule[] {
  return scheduleRoute(routeFromPlan(plan, guide, { newId: () => plan.id, now: new Date(0) }), {
    guide,
    stay: null,
  });
}
