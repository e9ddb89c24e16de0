import { translationJobSchema, type TranslationJob } from '@periyol/shared/schemas/translationJob';
import * as z from 'zod/mini';
import { defineStore } from './defineStore';

export const MAX_SAVED_TRANSLATIONS = 100;
// At three bytes a character this is under half of the 2 MB that Android can read back.
const MAX_CHARACTERS = 300_000;

function newestFirst(a: TranslationJob, b: TranslationJob): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}

/** Adds a job or replaces the one with its id. The oldest others make room, even if the clock was set back. */
export function withJob(jobs: TranslationJob[], job: TranslationJob): TranslationJob[] {
  let characters = JSON.stringify(job).length;
  const others = jobs
    .filter(({ id }) => id !== job.id)
    .sort(newestFirst)
    .slice(0, MAX_SAVED_TRANSLATIONS - 1)
    .filter((other) => (characters += JSON.stringify(other).length) <= MAX_CHARACTERS);
  return [job, ...others].sort(newestFirst);
}

/** Newest first. */
export const translationsStore = defineStore<TranslationJob[]>({
  key: 'translations',
  version: 1,
  initial: () => [],
  parse: (data) => z.array(translationJobSchema).parse(data),
  merge: (recovered, newer) => newer.reduce(withJob, recovered),
});
