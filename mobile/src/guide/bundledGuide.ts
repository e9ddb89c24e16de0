import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import type { SearchNames } from '@periyol/shared/rules/guide/guideSearch';
import type { Language } from '@periyol/shared/rules/languages';
import type { LocalGuide } from '@periyol/shared/rules/guide/localize';
import { pictureKey, type PictureSize } from '@periyol/shared/rules/guide/packLayout';
import type { Picture } from '@periyol/shared/schemas/basics';
import { screenCovers, thumbs } from '../generated/covers';
import { guides, listings } from '../generated/guide';
import { loadOnce, loadOncePer } from '../loading/arrivals';

export type { PictureSize };

/** One edition of the guide. Each loader returns the same promise every time. */
export interface GuideSource {
  listing: (language: Language) => Promise<ListedEntry[]>;
  guide: (language: Language) => Promise<LocalGuide>;
  searchNames: () => Promise<SearchNames>;
  picture: (picture: Picture, size: PictureSize) => number | string | undefined;
}

// An entry's large picture is shown only on its page, so those arrive with the whole guide.
const covers = { thumb: thumbs, full: screenCovers };

// Validated when the app is built, so nothing is checked again here.
export const bundledGuide: GuideSource = {
  listing: loadOncePer(async (language) => (await listings[language]?.())?.default as ListedEntry[]),
  guide: loadOncePer(async (language) => {
    const [guide, { fullCovers }] = await Promise.all([
      guides[language]?.(),
      import('../generated/covers/fullCovers'),
    ]);
    covers.full = fullCovers;
    return guide?.default as LocalGuide;
  }),
  searchNames: loadOnce(async () => (await import('../generated/guide/searchNames.json')).default),
  picture: (picture, size) => covers[size][pictureKey(picture)],
};
