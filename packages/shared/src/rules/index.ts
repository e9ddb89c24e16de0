// The core rules in one place. The phone imports each from its own file, so that its first screen loads none it can do without.
export { morningFlag } from './balloonFlag';
export { foldForSearch } from './foldForSearch';
export { rateOutlook } from './outlook';
export { parseMenu } from './parseMenu';
export { parseVisitMinutes } from './parseVisitMinutes';
export { shortestOrder } from './shortestOrder';
export { estimateTravelMinutes } from './travelTime';
