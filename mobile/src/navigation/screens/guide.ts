import { lazyPart } from '../../loading/lazyPart';

export type GuideParams = {
  Place: { id: string };
  Region: { id: string };
  Trail: { id: string };
  Food: { id: string };
  Terminal: { id: string };
  TransportLink: { id: string };
  MuseumPass: { id: string };
  Safety: undefined;
  ShowTurkish: { turkish: string; meaning?: string; pronunciation?: string; title?: string };
  Settings: undefined;
  About: undefined;
};

export const guideScreens = {
  Place: lazyPart(async () => (await import('../../screens/Place/PlaceScreen')).PlaceScreen),
  Region: lazyPart(async () => (await import('../../screens/Region/RegionScreen')).RegionScreen),
  Trail: lazyPart(async () => (await import('../../screens/Trail/TrailScreen')).TrailScreen),
  Food: lazyPart(async () => (await import('../../screens/Food/FoodScreen')).FoodScreen),
  Terminal: lazyPart(async () => (await import('../../screens/Terminal/TerminalScreen')).TerminalScreen),
  TransportLink: lazyPart(
    async () => (await import('../../screens/TransportLink/TransportLinkScreen')).TransportLinkScreen,
  ),
  MuseumPass: lazyPart(
    async () => (await import('../../screens/MuseumPass/MuseumPassScreen')).MuseumPassScreen,
  ),
  Safety: lazyPart(async () => (await import('../../screens/Safety/SafetyScreen')).SafetyScreen),
  ShowTurkish: lazyPart(
    async () => (await import('../../screens/ShowTurkish/ShowTurkishScreen')).ShowTurkishScreen,
  ),
  Settings: lazyPart(async () => (await import('../../screens/Settings/SettingsScreen')).SettingsScreen),
  About: lazyPart(async () => (await import('../../screens/About/AboutScreen')).AboutScreen),
};

export const FirstRun = lazyPart(
  async () => (await import('../../screens/FirstRun/FirstRunScreen')).FirstRunScreen,
);
