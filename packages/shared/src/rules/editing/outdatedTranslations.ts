import type { Text } from '../../schemas/basics';
import type { OutdatedTranslation, Translation } from '../../schemas/editing';
import { LANGUAGES, type Language } from '../languages';
import { mapTexts } from '../guide/localize';

export const OTHER_LANGUAGES: readonly Language[] = LANGUAGES.filter((language) => language !== 'en');

export function textsOf(entry: unknown): Text[] {
  const texts: Text[] = [];
  mapTexts(entry, (text) => texts.push(text));
  return texts;
}

export function sameTranslation(one: Translation, other: Translation): boolean {
  return one.language === other.language && one.translation === other.translation;
}

function translationsOf(entry: unknown): OutdatedTranslation[] {
  return textsOf(entry).flatMap((text) =>
    OTHER_LANGUAGES.flatMap((language) => {
      const translation = text[language]?.trim();
      return translation ? [{ language, translation, writtenFor: text.en.trim() }] : [];
    }),
  );
}

/** The translations in `entry` that were written for other English than now stands beside them. */
export function findOutdated(
  saved: { entry: unknown; outdated: OutdatedTranslation[] } | undefined,
  entry: unknown,
  stillRight: readonly Translation[] = [],
): OutdatedTranslation[] {
  const earlier = translationsOf(saved?.entry).map(
    (known) => saved?.outdated.find((mark) => sameTranslation(mark, known)) ?? known,
  );
  return translationsOf(entry).flatMap((current) => {
    if (stillRight.some((confirmed) => sameTranslation(confirmed, current))) return [];
    const origins = earlier.filter((known) => sameTranslation(known, current));
    return origins.some(({ writtenFor }) => writtenFor === current.writtenFor) ? [] : origins.slice(0, 1);
  });
}
