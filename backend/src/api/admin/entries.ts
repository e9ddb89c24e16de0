import { slugSchema } from '@periyol/shared/schemas/basics';
import {
  draftSaveSchema,
  draftSchema,
  editableCollectionSchema,
  entrySummarySchema,
  todoSchema,
} from '@periyol/shared/schemas/editing';
import * as z from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/router';
import { moveDraftFirst, readDraft, removeDraft, saveDraft } from '../../services/editing/drafts';
import { readTodo, summarizeEntries } from '../../services/editing/overview';
import { editorName } from './session';

/** Room for a trail with the longest line that its schema allows. */
const ENTRY_LIMIT_BYTES = 6e6;

const inCollection = z.object({ collection: editableCollectionSchema });
const atEntry = inCollection.extend({ id: slugSchema });

export function entryRoutes(api: Api, context: Context): void {
  api.get('/todo', { schema: { summary: "The editors' to-do list", response: { 200: todoSchema } } }, () =>
    readTodo(context),
  );

  api.get(
    '/entries/:collection',
    {
      schema: {
        summary: 'List entries',
        params: inCollection,
        response: { 200: z.array(entrySummarySchema) },
      },
    },
    ({ params }) => summarizeEntries(context, params.collection),
  );

  api.post(
    '/entries/:collection',
    {
      bodyLimit: ENTRY_LIMIT_BYTES,
      schema: {
        summary: 'Save an entry',
        params: inCollection,
        body: draftSaveSchema,
        response: { 200: draftSchema },
      },
    },
    (request) => saveDraft(context, request.params.collection, request.body, editorName(request)),
  );

  api.get(
    '/entries/:collection/:id',
    { schema: { summary: 'Read an entry', params: atEntry, response: { 200: draftSchema } } },
    ({ params }) => readDraft(context.db, params.collection, params.id),
  );

  api.delete(
    '/entries/:collection/:id',
    {
      schema: { summary: 'Remove an entry', params: atEntry, querystring: z.object({ revision: z.uuid() }) },
    },
    async ({ params, query }, reply) => {
      await removeDraft(context, params.collection, params.id, query.revision);
      return reply.code(204).send();
    },
  );

  api.post(
    '/entries/:collection/:id/move-first',
    { schema: { summary: 'Put an entry first in its list', params: atEntry } },
    async ({ params }, reply) => {
      await moveDraftFirst(context, params.collection, params.id);
      return reply.code(204).send();
    },
  );
}
