// The core rules in one place. The phone imports each from its own file, so that its first screen loads none it can do without.
export { morningFlag } from './balloons/balloonFlag';
export { foldForSearch } from './foldForSearch';
export { rateOutlook } from './balloons/outlook';
export { parseMenu } from './menu/parseMenu';
export { parseVisitMinutes } from './planner/parseVisitMinutes';
export { shortestOrder } from './planner/shortestOrder';
export { estimateTravelMinutes } from './travelTime';
