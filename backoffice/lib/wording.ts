import { LANGUAGE_NAMES, type Language } from '@periyol/shared/rules/languages';
import { REGION_ZONE } from '@periyol/shared/rules/plainDate';
import { lineLengthKm } from '@periyol/shared/rules/map/trailLine';
import type { Segment } from '@periyol/shared/schemas/trail';

const moments = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: REGION_ZONE,
});
const languages = new Intl.DisplayNames('en', { type: 'language' });

/** In Cappadocia's time, wherever the editor is. */
export function formatMoment(instant: string): string {
  return moments.format(new Date(instant));
}

export function languageInEnglish(language: Language): string {
  return languages.of(language) ?? LANGUAGE_NAMES[language];
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

export function describeLine(segments: Segment[]): string {
  return `${lineLengthKm(segments).toFixed(2)} km in ${counted(segments.length, 'segment')}`;
}
