import { sha256Schema, slugSchema } from '@periyol/shared/schemas/basics';
import {
  editionNoteSchema,
  editionSummarySchema,
  guideChangesSchema,
  reviewSchema,
  type EditionSummary,
} from '@periyol/shared/schemas/editing';
import { COLLECTION_NAMES } from '@periyol/shared/schemas/guide';
import * as z from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/router';
import {
  discardChange,
  editionChanges,
  publishDrafts,
  restoreEdition,
  reviewDrafts,
} from '../../services/editing/publishing';
import { listEditions, type Edition } from '../../services/editions';
import { editorName } from './session';

const reviewed = z.object({ fingerprint: sha256Schema });
const atEdition = z.object({ number: z.coerce.number().pipe(z.int32().positive()) });
const response = { 200: editionSummarySchema };

function summarize({ number, note, publishedBy, publishedAt }: Edition): EditionSummary {
  return { number, note, publishedBy, publishedAt: publishedAt.toISOString() };
}

export function editionRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/review',
    { schema: { summary: 'What publishing would change', response: { 200: reviewSchema } } },
    () => reviewDrafts(db),
  );

  api.post(
    '/entries/:collection/:id/discard',
    {
      schema: {
        summary: 'Return an entry to how it is published',
        params: z.object({ collection: z.enum(COLLECTION_NAMES), id: slugSchema }),
        body: reviewed,
      },
    },
    async (request, reply) => {
      await discardChange(context, { ...request.params, ...request.body }, editorName(request));
      return reply.code(204).send();
    },
  );

  api.post(
    '/editions',
    { schema: { summary: 'Publish the drafts', body: reviewed.extend(editionNoteSchema.shape), response } },
    async (request) => summarize(await publishDrafts(context, request.body, editorName(request))),
  );

  api.get(
    '/editions',
    { schema: { summary: 'List editions', response: { 200: z.array(editionSummarySchema) } } },
    async () => (await listEditions(db)).map(summarize),
  );

  api.get(
    '/editions/:number/changes',
    {
      schema: {
        summary: 'What an edition changed',
        params: atEdition,
        response: { 200: guideChangesSchema },
      },
    },
    ({ params }) => editionChanges(db, params.number),
  );

  api.post(
    '/editions/:number/restore',
    {
      schema: {
        summary: 'Publish an earlier edition again',
        params: atEdition,
        body: z.object({ liveNumber: z.int32() }),
        response,
      },
    },
    async (request) =>
      summarize(await restoreEdition(context, { ...request.params, ...request.body }, editorName(request))),
  );
}
