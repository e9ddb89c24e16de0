const installId = '5ec2e7aa-1111-4111-8111-111111111111';

/** A valid body for everything that the app can post. */
export const VISITOR_BODIES = {
  '/ai': {
    installId,
    message: 'My private question about Uçhisar',
    lang: 'en',
    turns: [{ message: 'My private first question', answer: 'A private answer' }],
  },
  '/translate': { kind: 'menu', sourceText: 'A private dish 250 TL', sourceLang: 'tr', targetLang: 'en' },
  '/route-time': {
    legs: [{ from: { lat: 38.64317, lon: 34.82893 }, to: { lat: 38.65, lon: 34.83 }, mode: 'walk' }],
  },
  '/push/register': { installId, token: 'ExponentPushToken[private]', lang: 'en' },
  '/push/unregister': { installId },
  '/delete': { installId },
};

export const VISITOR_TRACES = /private (question|first|answer|dish)|PushToken|5ec2e7aa|38\.64317|34\.82893/;
