import { translationJobSchema, type TranslationJob } from '@periyol/shared/schemas/translationJob';
import * as z from 'zod/mini';
import { defineStore } from './defineStore';

export const MAX_SAVED_TRANSLATIONS = 100;
// At three bytes a character this is under half of the 2 MB that Android can read back.
const MAX_CHARACTERS = 300_000;

function capped(jobs: TranslationJob[]): TranslationJob[] {
  let characters = 0;
  return jobs
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .slice(0, MAX_SAVED_TRANSLATIONS)
    .filter((job, index) => (characters += JSON.stringify(job).length) <= MAX_CHARACTERS || index === 0);
}

/** Adds a job or replaces the one with its id. The oldest make room. */
export function withJob(jobs: TranslationJob[], job: TranslationJob): TranslationJob[] {
  return capped([job, ...jobs.filter(({ id }) => id !== job.id)]);
}

/** Newest first. */
export const translationsStore = defineStore<TranslationJob[]>({
  key: 'translations',
  version: 1,
  initial: () => [],
  parse: (data) => z.array(translationJobSchema).parse(data),
  merge: (recovered, newer) => newer.reduce(withJob, recovered),
});
