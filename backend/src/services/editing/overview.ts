import { isDeepStrictEqual } from 'node:util';
import { entryTitle, inWords } from '@periyol/shared/rules/editing/entryTitle';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { formatMoney } from '@periyol/shared/rules/money';
import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import type { Picture } from '@periyol/shared/schemas/basics';
import type { EditableCollection, Entry, EntrySummary, Todo } from '@periyol/shared/schemas/editing';
import { COLLECTION_NAMES } from '@periyol/shared/schemas/guide';
import type { Context } from '../../core/context';
import { currentGuide } from '../editions';
import { lastRead } from '../providerReads';
import { readRows } from './draftRows';
import { entryTasks } from './entryTasks';
import { byId } from './mergeGuides';

/** Three of the reader's slowest rounds. */
const LATE_AFTER_MS = 30 * MINUTE_MS;

function captionOf(entry: Entry): string {
  const names = [entry.nameLocal, entry.turkish, entry.operator].filter((name) => name !== entryTitle(entry));
  const kinds = [entry.category, entry.tier, entry.topic, entry.difficulty, entry.mode];
  const isText = (value: unknown): value is string => typeof value === 'string';
  const prices = typeof entry.priceTry === 'number' ? [formatMoney(entry.priceTry, 'TRY', 'en')] : [];
  return [...names.filter(isText), ...kinds.filter(isText).map(inWords), ...prices].join(' · ');
}

function stateOf(entry: Entry, published: Entry | undefined): EntrySummary['state'] {
  if (!published) return 'new';
  return isDeepStrictEqual(entry, published) ? 'published' : 'changed';
}

export async function summarizeEntries(
  { db, clock }: Context,
  collection: EditableCollection,
): Promise<EntrySummary[]> {
  const today = istanbulDate(clock.now());
  const live = collection === 'offers' ? null : byId((await currentGuide(db))?.[collection] ?? []);
  return (await readRows(db, collection)).map((row) => ({
    collection,
    id: row.id,
    title: entryTitle(row.entry),
    caption: captionOf(row.entry),
    picture: (row.entry.picture as Picture | undefined) ?? null,
    state: live ? stateOf(row.entry, live.get(row.id)) : 'published',
    tasks: entryTasks(row, today),
  }));
}

async function flagReaderHealth({ db, clock, providers }: Context): Promise<Todo['flagReader']> {
  const read = await lastRead(db, 'slotAuthority');
  const facts = { readAt: read?.succeededAt?.toISOString() ?? null, failure: read?.failure ?? null };
  if (!providers.slotAuthority) return { ...facts, state: 'off' };
  if (read?.failedAt) return { ...facts, state: 'failing' };
  if (!read?.succeededAt) return { ...facts, state: 'waiting' };
  const isLate = clock.now().getTime() - read.succeededAt.getTime() > LATE_AFTER_MS;
  return { ...facts, state: isLate ? 'late' : 'working' };
}

export async function readTodo(context: Context): Promise<Todo> {
  const entries: EntrySummary[] = [];
  for (const collection of [...COLLECTION_NAMES, 'offers' as const]) {
    entries.push(...(await summarizeEntries(context, collection)).filter(({ tasks }) => tasks.length > 0));
  }
  return { entries, flagReader: await flagReaderHealth(context) };
}
