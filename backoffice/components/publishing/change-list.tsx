import type { GuideChanges } from '@periyol/shared/schemas/editing';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { COLLECTIONS, editHref } from '@/lib/collections';
import { Pill, type Tone } from '../kit/pill';
import { FieldChanges } from './field-changes';

type EntryChange = GuideChanges['entries'][number];

const KINDS: Record<EntryChange['kind'], { tone: Tone; label: string }> = {
  added: { tone: 'good', label: 'New' },
  changed: { tone: 'info', label: 'Changed' },
  removed: { tone: 'bad', label: 'Removed' },
};

interface ChangeListProps {
  changes: GuideChanges;
  drawAction?: (change: EntryChange) => ReactNode;
}

export function ChangeList({ changes, drawAction }: ChangeListProps): ReactNode {
  return (
    <ul className="divide-y divide-hairline">
      {changes.entries.map((change) => (
        <li key={editHref(change)} className="space-y-3 py-4">
          <div className="flex flex-wrap items-center gap-x-3">
            <div className="grow basis-48">
              <p className="text-base font-bold">
                {change.kind === 'removed' ? (
                  change.title
                ) : (
                  <Link href={editHref(change)} prefetch={false} className="hover:text-accent-text">
                    {change.title}
                  </Link>
                )}
              </p>
              <p className="text-[13px] text-quiet">
                {[COLLECTIONS[change.collection].title, change.editedBy].filter(Boolean).join(' · ')}
              </p>
            </div>
            <Pill {...KINDS[change.kind]} />
            {drawAction?.(change)}
          </div>
          <FieldChanges changes={change.fields} />
        </li>
      ))}
      {changes.reordered.map((collection) => (
        <li key={collection} className="flex items-center justify-between gap-3 py-4 text-base font-bold">
          {COLLECTIONS[collection].title}
          <Pill tone="info" label="New order" />
        </li>
      ))}
    </ul>
  );
}
