'use client';

import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import type { EntrySummary, Task, Todo } from '@periyol/shared/schemas/editing';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { CircleCheck } from 'lucide-react';
import Link from 'next/link';
import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { COLLECTIONS } from '@/lib/collections';
import { officeApi } from '@/lib/office-api';
import { TASK_KINDS } from '@/lib/tasks';
import { EntryRow, EntryRows } from '../entries/entry-row';
import { Loaded } from '../kit/loaded';
import { Card, Empty, PageHeading } from '../kit/page-parts';
import { FlagReaderCard } from './flag-reader-card';
import { LiveEditionCard } from './live-edition-card';

const KINDS = Object.keys(TASK_KINDS) as Task['kind'][];

function taskOf(entry: EntrySummary, kind: Task['kind']): Task | undefined {
  return entry.tasks.find((task) => task.kind === kind);
}

function TaskTile({
  kind,
  count,
  isChosen,
}: {
  kind: Task['kind'];
  count: number;
  isChosen: boolean;
}): ReactNode {
  const { title, pastel, icon: Icon } = TASK_KINDS[kind];
  return (
    <Link
      href={`/?show=${kind}`}
      replace
      scroll={false}
      aria-current={isChosen || undefined}
      className={clsx(
        'relative overflow-hidden rounded-[20px] p-4 max-md:last:col-span-2 ring-accent transition hover:-translate-y-0.5 aria-[current]:ring-2',
        pastel,
      )}
    >
      <span className="absolute -end-1.5 -top-1.5 grid size-14 rotate-10 place-items-center rounded-2xl bg-card/70 text-accent-text">
        <Icon size={24} />
      </span>
      <span className="block text-[32px] leading-10 font-extrabold tracking-tight">{count}</span>
      <span className="mt-3 block font-semibold">{title}</span>
    </Link>
  );
}

function TodoBoard({ entries, flagReader }: Todo): ReactNode {
  const asked = useSearchParams().get('show');
  const needing = (kind: Task['kind']): EntrySummary[] => entries.filter((entry) => taskOf(entry, kind));
  const chosen =
    KINDS.find((kind) => kind === asked) ?? KINDS.find((kind) => needing(kind).length > 0) ?? 'hours';
  const listed = needing(chosen);

  return (
    <>
      <nav aria-label="Kinds of work" className="grid grid-cols-2 gap-3 md:grid-cols-5">
        {KINDS.map((kind) => (
          <TaskTile key={kind} kind={kind} count={needing(kind).length} isChosen={kind === chosen} />
        ))}
      </nav>
      <div className="with-side-column">
        <div className="space-y-5 lg:sticky lg:top-22 lg:order-last">
          <LiveEditionCard />
          <FlagReaderCard {...flagReader} />
        </div>
        <Card title={TASK_KINDS[chosen].title} caption={TASK_KINDS[chosen].advice}>
          {listed.length === 0 ? (
            <Empty icon={CircleCheck} title="All done" caption="Nothing of this kind needs your attention." />
          ) : (
            <EntryRows key={chosen} entries={listed}>
              {(entry) => (
                <EntryRow
                  entry={entry}
                  anchor={chosen === 'hours' ? '#opening-hours' : ''}
                  caption={taskOf(entry, chosen)?.detail ?? ''}
                >
                  <span className="text-[13px] text-quiet">{COLLECTIONS[entry.collection].title}</span>
                </EntryRow>
              )}
            </EntryRows>
          )}
        </Card>
      </div>
    </>
  );
}

export function TodoPage(): ReactNode {
  const todo = useQuery({ queryKey: ['todo'], queryFn: officeApi.todo, refetchInterval: MINUTE_MS });
  return (
    <>
      <PageHeading title="To do" caption="What needs checking to keep the guide true." />
      <Loaded query={todo}>{(data) => <TodoBoard {...data} />}</Loaded>
    </>
  );
}
