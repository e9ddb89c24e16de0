import { expoPushStandIn } from './expoPush';
import { frankfurterStandIn } from './frankfurter';
import { languageModelStandIn } from './languageModel';
import { openMeteoStandIn } from './openMeteo';
import { slotAuthorityStandIn } from './slotAuthority';
import { valhallaStandIn } from './valhalla';
import { startStandIn, type StandIn, type StandInWorld } from './frame';

type Running<AddRoutes extends (...args: never[]) => unknown> = StandIn<Awaited<ReturnType<AddRoutes>>>;

export type StandIns = {
  expoPush: Running<typeof expoPushStandIn>;
  frankfurter: Running<typeof frankfurterStandIn>;
  languageModel: Running<typeof languageModelStandIn>;
  openMeteo: Running<typeof openMeteoStandIn>;
  slotAuthority: Running<typeof slotAuthorityStandIn>;
  valhalla: Running<typeof valhallaStandIn>;
};

export async function startStandIns(world: StandInWorld): Promise<StandIns> {
  return {
    expoPush: await startStandIn(expoPushStandIn, world),
    frankfurter: await startStandIn(frankfurterStandIn, world),
    languageModel: await startStandIn(languageModelStandIn, world),
    openMeteo: await startStandIn(openMeteoStandIn, world),
    slotAuthority: await startStandIn(slotAuthorityStandIn, world),
    valhalla: await startStandIn(valhallaStandIn, world),
  };
}

export async function stopStandIns(standIns: StandIns): Promise<void> {
  await Promise.all(Object.values(standIns).map(({ server }) => server.close()));
}

/** The settings that point the backend's real provider clients at the stand-ins. */
export function standInAddresses(standIns: StandIns): Record<string, string> {
  return {
    EXPO_PUSH_URL: standIns.expoPush.url,
    FRANKFURTER_URL: standIns.frankfurter.url,
    LANGUAGE_MODEL_URL: standIns.languageModel.url,
    LANGUAGE_MODEL_NAME: 'stand-in',
    OPEN_METEO_URL: standIns.openMeteo.url,
    SLOT_AUTHORITY_URL: standIns.slotAuthority.url,
    VALHALLA_URL: standIns.valhalla.url,
  };
}
