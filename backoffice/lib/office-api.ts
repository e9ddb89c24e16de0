import type { TileIndex } from '@periyol/shared/rules/map/tileIndex';
import {
  draftSchema,
  editionSummarySchema,
  editorSessionSchema,
  entrySummarySchema,
  guideChangesSchema,
  importedLineSchema,
  offerPreviewSchema,
  reviewSchema,
  storedPhotoSchema,
  todoSchema,
  UPLOAD_LIMITS_MB,
  type Credentials,
  type Draft,
  type DraftSave,
  type EditableCollection,
  type EditionSummary,
  type EditorSession,
  type EntrySummary,
  type GuideChanges,
  type ImportedLine,
  type OfferPreview,
  type Review,
  type StoredPhoto,
  type Todo,
} from '@periyol/shared/schemas/editing';
import * as z from 'zod/mini';
import { request } from './request';

export interface EntryAddress {
  collection: EditableCollection;
  id: string;
}

const nothing = z.null();
const tileIndexSchema = z.object({ columns: z.record(z.string(), z.array(z.int())) });

function entryPath({ collection, id }: EntryAddress): string {
  return `/entries/${collection}/${encodeURIComponent(id)}`;
}

async function upload<T>(
  kind: keyof typeof UPLOAD_LIMITS_MB,
  path: string,
  replySchema: z.ZodMiniType<T>,
  file: File,
): Promise<T> {
  const limit = UPLOAD_LIMITS_MB[kind];
  if (file.size > limit * 1e6) throw new Error(`${file.name} is larger than the limit of ${limit} MB.`);
  return request('POST', path, replySchema, file);
}

export const officeApi = {
  session: (): Promise<EditorSession> => request('GET', '/session', editorSessionSchema),
  signIn: (credentials: Credentials): Promise<EditorSession> =>
    request('POST', '/session', editorSessionSchema, credentials),
  signOut: (): Promise<null> => request('DELETE', '/session', nothing),

  todo: (): Promise<Todo> => request('GET', '/todo', todoSchema),
  entries: (collection: EditableCollection): Promise<EntrySummary[]> =>
    request('GET', `/entries/${collection}`, z.array(entrySummarySchema)),
  draft: (address: EntryAddress): Promise<Draft> => request('GET', entryPath(address), draftSchema),
  save: (collection: EditableCollection, save: DraftSave): Promise<Draft> =>
    request('POST', `/entries/${collection}`, draftSchema, save),
  remove: (address: EntryAddress, revision: string): Promise<null> =>
    request('DELETE', `${entryPath(address)}?revision=${revision}`, nothing),
  moveFirst: (address: EntryAddress): Promise<null> =>
    request('POST', `${entryPath(address)}/move-first`, nothing),

  review: (): Promise<Review> => request('GET', '/review', reviewSchema),
  discard: (address: EntryAddress, fingerprint: string): Promise<null> =>
    request('POST', `${entryPath(address)}/discard`, nothing, { fingerprint }),
  publish: (fingerprint: string, note: string): Promise<EditionSummary> =>
    request('POST', '/editions', editionSummarySchema, { fingerprint, note }),
  editions: (): Promise<EditionSummary[]> => request('GET', '/editions', z.array(editionSummarySchema)),
  editionChanges: (number: number): Promise<GuideChanges> =>
    request('GET', `/editions/${number}/changes`, guideChangesSchema),
  restore: (number: number, liveNumber: number): Promise<EditionSummary> =>
    request('POST', `/editions/${number}/restore`, editionSummarySchema, { liveNumber }),

  tileIndex: (): Promise<TileIndex | null> => request('GET', '/tiles', z.nullable(tileIndexSchema)),
  storePhoto: (file: File): Promise<StoredPhoto> => upload('photo', '/photos', storedPhotoSchema, file),
  readLine: (file: File): Promise<ImportedLine> => upload('line', '/trail-lines', importedLineSchema, file),
  previewOffers: (file: File): Promise<OfferPreview> =>
    upload('offers', '/offer-previews', offerPreviewSchema, file),
  importOffers: (file: File, fingerprint: string): Promise<null> =>
    upload('offers', `/offer-imports?fingerprint=${fingerprint}`, nothing, file),
};
