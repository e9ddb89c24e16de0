import type { EntrySummary } from '@periyol/shared/schemas/editing';
import { ChevronRight } from 'lucide-react';
import Link from 'next/link';
import { useState, type ReactNode } from 'react';
import { COLLECTIONS, editHref } from '@/lib/collections';
import { Button } from '../kit/button';
import { EntryPicture } from '../kit/entry-picture';

const PAGE_LENGTH = 100;

export function EntryRow({
  entry,
  caption,
  anchor = '',
  children,
}: {
  entry: EntrySummary;
  caption: string;
  anchor?: string;
  children?: ReactNode;
}): ReactNode {
  const Icon = COLLECTIONS[entry.collection].icon;
  return (
    <Link
      href={editHref(entry) + anchor}
      prefetch={false}
      className="-mx-2 flex items-center gap-3.5 rounded-xl px-2 py-2.5 transition hover:bg-page"
    >
      {entry.picture ? (
        <EntryPicture picture={entry.picture} className="size-12" />
      ) : (
        <span className="grid size-12 shrink-0 place-items-center rounded-xl bg-accent-tint text-accent-text">
          <Icon size={20} />
        </span>
      )}
      <span className="flex min-w-0 flex-1 flex-wrap items-center gap-1.5">
        <span className="min-w-0 grow basis-56">
          <span className="block text-[15px] font-bold">{entry.title}</span>
          <span className="block text-[13px] text-quiet">{caption}</span>
        </span>
        {children}
      </span>
      <ChevronRight size={18} className="shrink-0 text-quiet" />
    </Link>
  );
}

export function EntryRows({
  entries,
  children,
}: {
  entries: EntrySummary[];
  children: (entry: EntrySummary) => ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(PAGE_LENGTH);
  return (
    <>
      <ul className="divide-y divide-hairline">
        {entries.slice(0, shown).map((entry) => (
          <li key={`${entry.collection}/${entry.id}`}>{children(entry)}</li>
        ))}
      </ul>
      {entries.length > shown && (
        <Button className="my-3 w-full" onClick={() => setShown(shown + PAGE_LENGTH)}>
          Show more ({entries.length - shown} left)
        </Button>
      )}
    </>
  );
}
