import { installIdSchema } from '@periyol/shared/schemas/basics';
import * as z from 'zod/mini';
import { defineStore } from './defineStore';

/** Former install ids whose deletion the backend has not yet confirmed. */
export const pendingDeletionsStore = defineStore<string[]>({
  key: 'pendingDeletions',
  version: 1,
  initial: () => [],
  parse: (data) => z.array(installIdSchema).parse(data),
  merge: (recovered, newer) => [...new Set([...recovered, ...newer])],
});
