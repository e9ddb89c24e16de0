import type { Settings } from '../../mobile/src/stores/settings';

export const RETURNING_VISITOR: Settings = {
  installId: '6f1c0c1e-8a55-4c0e-9d3b-2f6a7b1d4e90',
  firstRunDone: true,
  lang: 'en',
  theme: 'system',
  homeCurrency: 'EUR',
  notifyEvening: false,
  notifyMorning: false,
  aiAgeConfirmed: null,
};
