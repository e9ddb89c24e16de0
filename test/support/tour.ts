import type { Locator, Page } from '@playwright/test';
import { LANGUAGE_NAMES, type Language } from '@periyol/shared/rules/languages';
import { wordsOf } from './words';

/** A May morning, a little after the balloons have taken off, in Pigeon Valley. */
export const TOUR_START = {
  firstRun: true,
  now: '2027-05-10T03:10:00Z',
  controls: { locationPermission: 'granted', position: { lat: 38.6365, lon: 34.8205, accuracyM: 8 } },
} as const;

/** Walks from First run through every screen by real taps, and calls `visit` on each. */
export async function tour(
  page: Page,
  language: Language,
  visit: (screen: string) => Promise<unknown>,
  press = (target: Locator) => target.click(),
) {
  const { t, guide } = wordsOf(language);
  const tap = (name = '', role: 'button' | 'radio' | 'tab' | 'checkbox' = 'button') =>
    press(page.getByRole(role, { name }).first());
  const tapExactly = (name: string) => press(page.getByRole('button', { name, exact: true }).last());
  const tapTile = (title = '') =>
    press(
      page
        .getByRole('button')
        .filter({ has: page.getByText(title, { exact: true }) })
        .first(),
    );
  const back = () => tapExactly(t('common.back'));
  const arrive = async (screen: string, heading = '') => {
    await page.getByRole('heading', { name: heading }).first().waitFor();
    await page
      .getByRole('progressbar', { name: t('common.loading') })
      .first()
      .waitFor({ state: 'hidden' });
    await visit(screen);
  };
  const openTab = (tab: string) =>
    tap(t(`common.tabs.${tab}`), 'tab').then(() => arrive(tab, t(`common.tabs.${tab}`)));
  const lookIn = async (screen: string, opening: Promise<void>, inside?: () => Promise<void>) => {
    await opening;
    await page.getByRole('button', { name: t('common.back'), exact: true }).waitFor();
    await arrive(screen);
    await inside?.();
    await back();
  };
  const lookAtSheet = async (screen: string, opening: Promise<void>) => {
    await opening;
    const close = page.getByRole('dialog').getByRole('button', { name: t('common.close'), exact: true });
    await close.click({ trial: true });
    await visit(screen);
    await close.click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  };
  const openListed = (list: string, name?: string) =>
    tap(t(`explore.list.${list}`), 'radio').then(() => tapTile(name));
  const openTool = (tool: string) => tapTile(t(`tools.${tool}.title`));

  await tap(LANGUAGE_NAMES[language], 'radio');
  await arrive('FirstRun', t('settings.language'));
  await tap(t('settings.welcome.start'));
  await arrive('Explore', 'Periyol');
  await lookIn('ReadyPlan', tapTile(guide.plans[0]?.names));
  await lookIn('Region', openListed('regions', guide.regions[0]?.names));
  await lookIn(
    'Place',
    openListed('museums', guide.places.find(({ kind }) => kind === 'museum')?.names),
    async () => {
      await lookAtSheet('Directions', tapExactly(t('guide.directions.title')));
      await lookAtSheet('AddToRoute', tapExactly(t('guide.addToRoute')));
      await lookIn('MuseumPass', tapTile(guide.passes[0]?.names));
      await lookIn('TakeMeHere', tapTile(t('planner.takeMeHere')));
    },
  );
  await lookIn('Trail', openListed('trails', guide.trails.find(({ id }) => id === 'pigeon')?.names), () =>
    lookIn('FullMap', tapExactly(t('guide.trail.startOnMap'))),
  );
  await lookIn('Food', openListed('food', guide.food[0]?.names));
  await lookIn('Terminal', openListed('transport', guide.terminals[0]?.names));
  await lookIn('TransportLink', tapTile(t('guide.category.minibus')));

  await openTab('Plan');
  await lookIn('RouteDetails', tapExactly(t('planner.newRoute')));
  await lookIn('Stay', tapTile(t('planner.stay.title')));
  await tap(t('planner.addToPlan'));
  await arrive('RouteEditor', guide.plans[0]?.names);
  await lookIn('AddStop', tapExactly(t('planner.addStop')), () =>
    lookIn('OwnStop', tapTile(t('planner.kind.flight'))),
  );
  await back();

  await openTab('Balloons');
  await openTab('Map');
  await openTab('Book');
  await tap(t('book.category.balloon'), 'radio');
  for (const offer of [0, 1]) await page.getByRole('checkbox').nth(offer).click();
  await lookIn('CompareOffers', tapExactly(t('book.compareThese').replace('{{number}}', '2')));

  await openTab('Tools');
  const plainTools = {
    voice: 'VoiceTranslator',
    text: 'TextTranslator',
    phrases: 'Phrases',
    weather: 'Weather',
    converter: 'Converter',
  };
  for (const [tool, screen] of Object.entries(plainTools)) await lookIn(screen, openTool(tool));
  await lookIn('DietCards', openTool('diet'), () => lookIn('DietCard', tapTile(guide.dietCards[0]?.title)));
  await lookIn(
    'AiGuide',
    openTool('ai').then(() => tapExactly(t('tools.ai.age.yes'))),
  );
  await lookIn('MenuTranslator', openTool('menu'), async () => {
    await tap(t('tools.typeInstead'));
    await page.getByRole('textbox').fill('Testi kebabı 650 TL\nKayseri mantısı 420 TL\nAyran 50 TL');
    await arrive('MenuReview');
    await tapExactly(t('tools.translate'));
    await page.getByText(t('tools.result.ask'), { exact: true }).waitFor();
    await arrive('MenuResult');
    await back();
    await back();
  });
  await lookIn('TranslationHistory', openTool('history'));

  await lookIn('Safety', tapExactly(t('safety.title')), () =>
    lookIn('ShowTurkish', tapTile('Ambulans çağırın')),
  );
  await lookIn('Settings', tapExactly(t('settings.title')), async () => {
    await lookIn('Privacy', tapTile(t('privacy.title')));
    await lookIn('About', tapTile(t('settings.about.title')));
  });
}
