// Writes src/generated/: everything that the app bundles but nobody edits by hand.
import { readGuide } from '@periyol/content/readGuide';
import { findTranslationFaults } from './checkTranslations';
import { generateCatalogues } from './generateCatalogues';
import { generateCovers } from './generateCovers';
import { generateFonts } from './generateFonts';
import { generateGuide } from './generateGuide';

async function generate(): Promise<void> {
  const guide = await readGuide();
  const languages = await generateCatalogues();
  const faults = (
    await Promise.all(languages.map((language) => findTranslationFaults(guide, language)))
  ).flat();
  if (faults.length > 0) throw new Error(faults.join('\n'));
  await Promise.all([generateGuide(guide, languages), generateCovers(guide), generateFonts()]);
}

generate().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
