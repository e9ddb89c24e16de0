import { aiCalls } from './ai';
import { balloonsCalls } from './balloons';
import { deletionCalls } from './deletion';
import { offersCalls } from './offers';
import { packCalls } from './pack';
import { pushCalls } from './push';
import { ratesCalls } from './rates';
import { routeTimeCalls } from './routeTime';
import { translateCalls } from './translate';
import { weatherCalls } from './weather';
import { createTransport, type ClientOptions } from './transport';

export interface PeriyolClient {
  ai: ReturnType<typeof aiCalls>;
  balloons: ReturnType<typeof balloonsCalls>;
  deletion: ReturnType<typeof deletionCalls>;
  offers: ReturnType<typeof offersCalls>;
  pack: ReturnType<typeof packCalls>;
  push: ReturnType<typeof pushCalls>;
  rates: ReturnType<typeof ratesCalls>;
  routeTime: ReturnType<typeof routeTimeCalls>;
  translate: ReturnType<typeof translateCalls>;
  weather: ReturnType<typeof weatherCalls>;
}

export function createPeriyolClient(options: ClientOptions): PeriyolClient {
  const transport = createTransport(options);
  return {
    ai: aiCalls(transport),
    balloons: balloonsCalls(transport),
    deletion: deletionCalls(transport),
    offers: offersCalls(transport),
    pack: packCalls(transport),
    push: pushCalls(transport),
    rates: ratesCalls(transport),
    routeTime: routeTimeCalls(transport),
    translate: translateCalls(transport),
    weather: weatherCalls(transport),
  };
}
