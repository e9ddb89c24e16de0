import { hasCover } from '@periyol/content/covers';
import { pictureSchema } from '@periyol/shared/schemas/basics';
import { guideSchema } from '@periyol/shared/schemas/guide';
import * as z from 'zod/mini';

/** The shared schemas know only the form of an illustration's id, and not which ones are drawn. */
export function checkIllustration(
  entry: object,
  context: Pick<z.core.$RefinementCtx, 'addIssue'>,
  at: PropertyKey[] = [],
): void {
  const picture = 'picture' in entry ? pictureSchema.safeParse(entry.picture).data : undefined;
  if (picture?.kind !== 'illustration' || hasCover(picture.id)) return;
  context.addIssue({
    code: 'custom',
    path: [...at, 'picture'],
    message: `There is no illustration "${picture.id}". Choose another, or upload a photo.`,
  });
}

export const publishableGuideSchema = guideSchema.check(
  z.superRefine((guide, context) => {
    for (const [collection, entries] of Object.entries(guide)) {
      entries.forEach((entry, index) => checkIllustration(entry, context, [collection, index]));
    }
  }),
);
