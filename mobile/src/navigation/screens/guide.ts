import { laterPart } from '../../loading/laterPart';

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
  Place: laterPart('PlaceScreen'),
  Region: laterPart('RegionScreen'),
  Trail: laterPart('TrailScreen'),
  Food: laterPart('FoodScreen'),
  Terminal: laterPart('TerminalScreen'),
  TransportLink: laterPart('TransportLinkScreen'),
  MuseumPass: laterPart('MuseumPassScreen'),
  Safety: laterPart('SafetyScreen'),
  ShowTurkish: laterPart('ShowTurkishScreen'),
  Settings: laterPart('SettingsScreen'),
  About: laterPart('AboutScreen'),
};
