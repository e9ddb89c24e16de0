import * as z from 'zod/mini';
import { findBrokenReferences } from '../rules/guide/guideReferences';
import { adviceSchema, tourGuideSchema } from './advice';
import { foodSchema, glossaryEntrySchema } from './food';
import { dietCardSchema, phraseSchema } from './phrase';
import { museumPassSchema, placeSchema, regionSchema } from './place';
import { readyPlanSchema } from './readyPlan';
import { trailSchema } from './trail';
import { terminalSchema, transportLinkSchema } from './transport';

const collectionsSchema = z.strictObject({
  regions: z.array(regionSchema).check(z.minLength(1)),
  places: z.array(placeSchema),
  passes: z.array(museumPassSchema),
  trails: z.array(trailSchema),
  /** The first plan is the one that Explore features. */
  plans: z.array(readyPlanSchema).check(z.minLength(1)),
  food: z.array(foodSchema),
  transport: z.array(transportLinkSchema),
  terminals: z.array(terminalSchema),
  phrases: z.array(phraseSchema),
  glossary: z.array(glossaryEntrySchema),
  dietCards: z.array(dietCardSchema),
  advice: z.array(adviceSchema),
  tours: z.array(tourGuideSchema),
});

export type Guide = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof Guide;

export const COLLECTION_NAMES = Object.keys(collectionsSchema.shape) as CollectionName[];

export const guideSchema = collectionsSchema.check(
  z.superRefine((guide, context) => {
    for (const fault of findBrokenReferences(guide)) context.addIssue({ code: 'custom', ...fault });
  }),
);
