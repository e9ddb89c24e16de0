import * as z from 'zod/mini';
import { languageSchema, pictureSchema, plainDateSchema, sha256Schema } from './basics';
import { COLLECTION_NAMES, guideSchema } from './guide';
import { offerSchema } from './offer';
import { trailLineSchema } from './trail';

export const UPLOAD_LIMITS_MB = { photo: 15, line: 10, offers: 2 } as const;

export const editableCollectionSchema = z.enum([...COLLECTION_NAMES, 'offers']);
export type EditableCollection = z.infer<typeof editableCollectionSchema>;

export function entrySchemaOf(collection: EditableCollection): z.ZodMiniObject {
  return collection === 'offers' ? offerSchema : guideSchema.shape[collection].def.element;
}

export const anyEntrySchema = z.looseObject({ id: z.string() });
export type Entry = z.infer<typeof anyEntrySchema>;

export const credentialsSchema = z.object({
  email: z.pipe(
    z.string().check(z.trim(), z.toLowerCase()),
    z.email('Enter your email address.').check(z.maxLength(254)),
  ),
  password: z.string().check(z.minLength(1, 'Enter your password.'), z.maxLength(200)),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const editorSessionSchema = z.object({
  name: z.string(),
  csrfToken: z.string(),
  today: plainDateSchema,
});
export type EditorSession = z.infer<typeof editorSessionSchema>;

const translationSchema = z.object({ language: languageSchema, translation: z.string() });
export type Translation = z.infer<typeof translationSchema>;

/** Known by its words rather than its path, so that the mark follows a note that is moved. */
const outdatedTranslationSchema = z.extend(translationSchema, { writtenFor: z.string() });
export type OutdatedTranslation = z.infer<typeof outdatedTranslationSchema>;

export const draftSchema = z.object({
  entry: anyEntrySchema,
  revision: z.uuid(),
  outdated: z.array(outdatedTranslationSchema),
  editedBy: z.string(),
  editedAt: z.iso.datetime(),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftSaveSchema = z.object({
  entry: anyEntrySchema,
  /** The revision that the editor started from, or null for a new entry. */
  revision: z.nullable(z.uuid()),
  /** Translations that she says still fit the English. */
  stillRight: z.array(translationSchema).check(z.maxLength(1000)),
});
export type DraftSave = z.infer<typeof draftSaveSchema>;

const taskSchema = z.object({
  kind: z.enum(['hours', 'ageing', 'outdated', 'untranslated', 'price']),
  detail: z.string(),
});
export type Task = z.infer<typeof taskSchema>;

const entryLinkFields = { collection: editableCollectionSchema, id: z.string(), title: z.string() };

export const entrySummarySchema = z.object({
  ...entryLinkFields,
  caption: z.string(),
  picture: z.nullable(pictureSchema),
  state: z.enum(['published', 'changed', 'new']),
  tasks: z.array(taskSchema),
});
export type EntrySummary = z.infer<typeof entrySummarySchema>;

export const todoSchema = z.object({
  entries: z.array(entrySummarySchema),
  flagReader: z.object({
    state: z.enum(['off', 'waiting', 'working', 'late', 'failing']),
    readAt: z.nullable(z.iso.datetime()),
    failure: z.nullable(z.string()),
  }),
});
export type Todo = z.infer<typeof todoSchema>;

const pathSchema = z.array(z.union([z.string(), z.number()]));
export type FieldPath = z.infer<typeof pathSchema>;

const fieldChangeSchema = z.object({ path: pathSchema, before: z.unknown(), after: z.unknown() });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const guideChangesSchema = z.object({
  entries: z.array(
    z.object({
      ...entryLinkFields,
      kind: z.enum(['added', 'changed', 'removed']),
      fields: z.array(fieldChangeSchema),
      editedBy: z.optional(z.string()),
    }),
  ),
  reordered: z.array(editableCollectionSchema),
});
export type GuideChanges = z.infer<typeof guideChangesSchema>;

export const reviewSchema = z.object({
  /** Stands for exactly what was reviewed, so that nothing unseen is published. */
  fingerprint: sha256Schema,
  changes: guideChangesSchema,
  problems: z.array(z.object({ ...entryLinkFields, path: pathSchema, message: z.string() })),
});
export type Review = z.infer<typeof reviewSchema>;

export const editionNoteSchema = z.object({
  note: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Say in a few words what this edition changes.'),
      z.maxLength(200, 'Use at most 200 characters.'),
      z.regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use one line of plain text.'),
    ),
});

export const editionSummarySchema = z.object({
  number: z.int(),
  note: z.string(),
  publishedBy: z.string(),
  publishedAt: z.iso.datetime(),
});
export type EditionSummary = z.infer<typeof editionSummarySchema>;

export const storedPhotoSchema = z.object({ hash: sha256Schema, thumbHash: sha256Schema });
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

export const importedLineSchema = z.extend(z.omit(trailLineSchema, { credit: true }), {
  remarks: z.array(z.string()),
});
export type ImportedLine = z.infer<typeof importedLineSchema>;

const rowErrorSchema = z.object({ row: z.int(), column: z.string(), message: z.string() });
export type RowError = z.infer<typeof rowErrorSchema>;

export const offerPreviewSchema = z.object({
  fingerprint: sha256Schema,
  rows: z.array(z.object({ row: z.int(), offer: offerSchema, effect: z.enum(['new', 'changed', 'same']) })),
  errors: z.array(rowErrorSchema),
  remarks: z.array(z.string()),
});
export type OfferPreview = z.infer<typeof offerPreviewSchema>;
