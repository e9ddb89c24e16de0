// Writes src/generated/: everything that the app bundles but nobody edits by hand.
import { generateCatalogues } from './generateCatalogues';
import { generateFonts } from './generateFonts';
import { generateGuide } from './generateGuide';

async function generate(): Promise<void> {
  const languages = await generateCatalogues();
  await Promise.all([generateGuide(languages), generateFonts()]);
}

generate().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
