import type { Localized } from '@periyol/shared/rules/guide/localize';
import { createGlossaryMatcher, type GlossaryMatch } from '@periyol/shared/rules/menu/matchGlossary';
import type { GlossaryEntry } from '@periyol/shared/schemas/food';

type Entry = Localized<GlossaryEntry>;
export type LookUp = (text: string) => GlossaryMatch<Entry>;

const lookUps = new WeakMap<Entry[], LookUp>();

/** Indexes each glossary once, not once for each menu. */
export function dishLookUp(glossary: Entry[]): LookUp {
  const lookUp = lookUps.get(glossary) ?? createGlossaryMatcher(glossary);
  lookUps.set(glossary, lookUp);
  return lookUp;
}
