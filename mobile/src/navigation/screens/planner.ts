export type PlannerParams = { ReadyPlan: { id: string } };

export const plannerScreens = {};
