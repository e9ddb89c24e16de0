import { laterPart } from '../../loading/laterPart';

/** Every tab but Explore, which is in the first bundle. */
export const lazyTabs = {
  Plan: laterPart('PlanScreen'),
  Balloons: laterPart('BalloonsScreen'),
  Map: laterPart('MapScreen'),
  Tools: laterPart('ToolsScreen'),
  Book: laterPart('BookScreen'),
};
