import type { Router } from '../core/router';
import { adminRouter } from './admin';
import { aiRouter } from './ai';
import { balloonsRouter } from './balloons';
import { deletionRouter } from './deletion';
import { healthRouter } from './health';
import { offersRouter } from './offers';
import { packRouter } from './pack';
import { pushRouter } from './push';
import { ratesRouter } from './rates';
import { routeTimeRouter } from './routeTime';
import { translateRouter } from './translate';
import { weatherRouter } from './weather';

export const ROUTERS: Router[] = [
  adminRouter,
  aiRouter,
  balloonsRouter,
  deletionRouter,
  healthRouter,
  offersRouter,
  packRouter,
  pushRouter,
  ratesRouter,
  routeTimeRouter,
  translateRouter,
  weatherRouter,
];
