import * as z from 'zod/mini';
import { GUIDE_AREA } from '../rules/geo';
import { LANGUAGES, type Language } from '../rules/languages';
import { VISIT_MINUTES } from '../rules/planner/routeLimits';

export const languageSchema = z.enum(LANGUAGES);
export const installIdSchema = z.uuid();
export const slugSchema = z.string().check(z.maxLength(80), z.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
export const sha256Schema = z.string().check(z.regex(/^[0-9a-f]{64}$/));
export const plainDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
export const webUrlSchema = z.url({ protocol: /^https?$/ }).check(z.maxLength(600));

/** A name or phrase as it is written in Turkish; it is never translated. */
export const turkishSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(600));

const proseSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(2000));
const optionalProse = z.optional(proseSchema);

/** Something a visitor reads: English, plus whichever translations exist. */
export const textSchema = z.strictObject({
  ...(Object.fromEntries(LANGUAGES.map((language) => [language, optionalProse])) as Record<
    Language,
    typeof optionalProse
  >),
  en: proseSchema,
});
export type Text = z.infer<typeof textSchema>;

// Cappadocia's latitude and longitude are valid either way round, so only the area's bounds catch a swap.
const outsideArea = 'Outside Cappadocia. Are latitude and longitude swapped?';
export const latitudeSchema = z
  .number()
  .check(z.gte(GUIDE_AREA.south, outsideArea), z.lte(GUIDE_AREA.north, outsideArea));
export const longitudeSchema = z
  .number()
  .check(z.gte(GUIDE_AREA.west, outsideArea), z.lte(GUIDE_AREA.east, outsideArea));

/** As precise as the source states it: a year, a month or a day. Null when it states none. */
export const sourceDateSchema = z.nullable(
  z.string().check(z.regex(/^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/)),
);
export const sourceUrlsSchema = z.array(webUrlSchema).check(z.minLength(1), z.maxLength(30));
export const notesSchema = z.array(textSchema).check(z.maxLength(20));
export const aliasesSchema = z.array(turkishSchema).check(z.maxLength(40));
export const visitMinutesSchema = z.int().check(z.gte(VISIT_MINUTES.min), z.lte(VISIT_MINUTES.max));
export const factStatusSchema = z.enum(['verified', 'unverified', 'unknown']);
export type FactStatus = z.infer<typeof factStatusSchema>;

export const rangeSchema = z
  .strictObject({ low: z.number().check(z.nonnegative()), high: z.number().check(z.nonnegative()) })
  .check(z.refine(({ low, high }) => low <= high, 'The low figure is above the high one.'));
export type Range = z.infer<typeof rangeSchema>;

/** Fields of an entry that was checked as a whole. `doubts` are shown to the visitor. */
export const checkedFields = {
  doubts: notesSchema,
  sourceUrls: sourceUrlsSchema,
  verifiedAt: plainDateSchema,
};

/** Fields of one figure quoted from a source. */
export const quotedFields = { sourceUrls: sourceUrlsSchema, sourceDate: sourceDateSchema };

export const pictureSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('illustration'), id: slugSchema }),
  z.strictObject({
    kind: z.literal('photo'),
    hash: sha256Schema,
    thumbHash: sha256Schema,
    author: proseSchema,
    licence: proseSchema,
  }),
]);
export type Picture = z.infer<typeof pictureSchema>;

/** Fields of anything that has a page of its own and can be searched for. */
export const namedFields = {
  nameLocal: turkishSchema,
  names: textSchema,
  aliases: aliasesSchema,
  description: textSchema,
  picture: pictureSchema,
};
