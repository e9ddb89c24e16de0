import { lazyPart } from '../../loading/lazyPart';

/** Every tab but Explore, which is in the first bundle. */
export const lazyTabs = {
  Plan: lazyPart(async () => (await import('../../screens/Plan/PlanScreen')).PlanScreen),
  Balloons: lazyPart(async () => (await import('../../screens/Balloons/BalloonsScreen')).BalloonsScreen),
  Map: lazyPart(async () => (await import('../../screens/Map/MapScreen')).MapScreen),
  Tools: lazyPart(async () => (await import('../../screens/Tools/ToolsScreen')).ToolsScreen),
  Book: lazyPart(async () => (await import('../../screens/Book/BookScreen')).BookScreen),
};
