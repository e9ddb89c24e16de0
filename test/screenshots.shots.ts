import { readProvidersNow } from '../dev/readProvidersNow';
import { test } from './support';
import { tour, TOUR_START } from './support/tour';

const SETS = [
  ...['en', 'de', 'ja', 'ar'].map((language) => ({ folder: language, language, width: 390, height: 844 })),
  ...['de', 'ru'].map((language) => ({
    folder: `${language}-small-phone`,
    language,
    width: 320,
    height: 640,
  })),
  { folder: 'en-tablet', language: 'en', width: 820, height: 1180 },
];

test.use({ reducedMotion: 'reduce' });

for (const { folder, language, ...size } of SETS) {
  test(`screenshots/${folder}/`, async ({ app, backend, page }) => {
    await page.setViewportSize(size);
    await app.open(TOUR_START);
    await readProvidersNow(backend.context, backend.standIns);
    await tour(page, language, (screen) => app.screenshot(`${folder}/${screen}`));
  });
}
