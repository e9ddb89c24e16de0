import * as z from 'zod/mini';
import { WEEK } from '../rules/plainDate';
import {
  checkedFields,
  namedFields,
  clockTimeSchema,
  factStatusSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  plainDateSchema,
  quotedFields,
  slugSchema,
  textSchema,
  visitMinutesSchema,
  webUrlSchema,
} from './basics';

const monthDaySchema = z
  .string()
  .check(z.regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'Use MM-DD, such as 04-15.'));

export const openingPeriodSchema = z
  .strictObject({
    season: z.enum(['all-year', 'summer', 'winter', 'unstated']),
    /** Null when the source gives no dates. The span may run over New Year. */
    dates: z.nullable(z.strictObject({ from: monthDaySchema, until: monthDaySchema })),
    /** Null when the source does not name the days. */
    weekdays: z.nullable(z.array(z.enum(WEEK)).check(z.minLength(1), z.maxLength(7))),
    opens: clockTimeSchema,
    closes: clockTimeSchema,
    lastEntry: z.nullable(clockTimeSchema),
    official: z.boolean(),
    ...quotedFields,
  })
  .check(
    z.refine(({ opens, closes }) => opens < closes, {
      error: 'It must close after it opens.',
      path: ['closes'],
    }),
    z.refine(({ opens, closes, lastEntry }) => !lastEntry || (opens <= lastEntry && lastEntry <= closes), {
      error: 'Last entry must fall within the opening hours.',
      path: ['lastEntry'],
    }),
  );
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

/** Verified periods are the hours. Unverified ones are what sources have said, and may disagree. */
export const hoursSchema = z
  .strictObject({
    status: factStatusSchema,
    periods: z.array(openingPeriodSchema).check(z.maxLength(12)),
    note: z.nullable(textSchema),
    checkedAt: plainDateSchema,
  })
  .check(
    z.refine(({ status, periods }) => (status === 'unknown') === (periods.length === 0), {
      error: 'Unknown hours have no periods; other hours need at least one.',
      path: ['periods'],
    }),
  );
export type Hours = z.infer<typeof hoursSchema>;

export const feeSchema = z.strictObject({
  status: z.enum(['verified', 'unverified']),
  amount: z.number().check(z.nonnegative()),
  currency: z.enum(['EUR', 'TRY']),
  note: z.nullable(textSchema),
  ...quotedFields,
  checkedAt: plainDateSchema,
});
export type Fee = z.infer<typeof feeSchema>;

const siteFields = {
  id: slugSchema,
  ...namedFields,
  lat: latitudeSchema,
  lon: longitudeSchema,
  position: z.enum(['sourced', 'single-source', 'approximate']),
  /** An editor's planning estimate, not a sourced figure. */
  visitMinutes: visitMinutesSchema,
  accessNotes: notesSchema,
  officialUrl: z.nullable(webUrlSchema),
};

export const regionSchema = z.strictObject({
  ...siteFields,
  category: z.enum(['city', 'town', 'village']),
  ...checkedFields,
});
export type Region = z.infer<typeof regionSchema>;

export const placeKindSchema = z.enum(['sight', 'museum', 'underground', 'viewpoint', 'sunset', 'atv']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.strictObject({
  ...siteFields,
  kind: placeKindSchema,
  category: z.enum([
    'castle',
    'rock-settlement',
    'fairy-chimneys',
    'valley',
    'rock-church',
    'monastery',
    'church',
    'ancient-site',
    'caravanserai',
    'mosque',
    'bridge',
    'lake',
    'open-air-museum',
    'museum',
    'underground-city',
    'balloon-viewpoint',
    'sunset-point',
    'atv-area',
  ]),
  /** Further map layers that it belongs on. */
  alsoGoodFor: z.array(placeKindSchema).check(z.maxLength(6)),
  regionId: z.nullable(slugSchema),
  /** The place that this one lies inside. */
  partOf: z.nullable(slugSchema),
  /** Open country with no known gate, where unknown hours and fees need no warning in a plan. */
  openGround: z.boolean(),
  hours: hoursSchema,
  closure: z.nullable(
    z.strictObject({
      notice: textSchema,
      from: z.nullable(plainDateSchema),
      until: z.nullable(plainDateSchema),
    }),
  ),
  /** Null means not known, never free. */
  fee: z.nullable(feeSchema),
  /** The place whose ticket also admits to this one. */
  sharesTicketWith: z.nullable(slugSchema),
  museumPass: z.enum(['yes', 'no', 'unknown']),
  /** A source counts it as covered, though no official list says so. */
  passReported: z.boolean(),
  passNote: z.nullable(textSchema),
  ...checkedFields,
});
export type Place = z.infer<typeof placeSchema>;

export const museumPassSchema = z.strictObject({
  id: slugSchema,
  names: textSchema,
  description: textSchema,
  price: z.nullable(feeSchema),
  validityDays: z.int().check(z.gte(1), z.lte(366)),
  notes: notesSchema,
  officialUrl: z.nullable(webUrlSchema),
  ...checkedFields,
});
export type MuseumPass = z.infer<typeof museumPassSchema>;
