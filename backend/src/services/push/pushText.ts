import { existsSync, readFileSync } from 'node:fs';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { LANGUAGES, type Language } from '@periyol/shared/rules/languages';
import { SECTORS } from '@periyol/shared/rules/balloons/sectors';
import english from '../../i18n/en.json' with { type: 'json' };
import type { Announcement } from '../../models/push';

function readTexts(language: Language): typeof english {
  const file = new URL(`../../i18n/${language}.json`, import.meta.url);
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as typeof english) : english;
}

const TEXTS = new Map(LANGUAGES.map((language) => [language, readTexts(language)]));

/** It names the date, not "today" or "tomorrow", since a phone that was off gets it hours later. */
export function pushText(news: Announcement, language: Language): { title: string; body: string } {
  const texts = TEXTS.get(language) ?? english;
  const values: Record<string, string> = {
    date: new Date(news.morning).toLocaleDateString(`${language}-u-nu-latn`, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
    window: `${istanbulTime(news.validFrom)}–${istanbulTime(news.validUntil)}`,
    ...Object.fromEntries(SECTORS.map((sector) => [sector, texts[news.colours[sector] ?? 'notPosted']])),
  };
  const fill = (text: string): string => text.replace(/{{(\w+)}}/g, (_, name: string) => values[name] ?? '');

  const colour = news.colours.A;
  if (!colour || SECTORS.some((sector) => news.colours[sector] !== colour)) {
    return { title: texts.mixedTitle, body: fill(texts.mixedBody) };
  }
  return { title: texts[`${colour}Title`], body: fill(colour === 'green' ? texts.greenBody : texts.body) };
}
