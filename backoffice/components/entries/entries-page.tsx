'use client';

import type { EditableCollection } from '@periyol/shared/schemas/editing';
import { FileSpreadsheet, Plus } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { COLLECTIONS, editHref, listHref, useCollectionInAddress } from '@/lib/collections';
import { buttonClass } from '../kit/button';
import { PageHeading } from '../kit/page-parts';
import { EntryList } from './entry-list';

const GUIDE_COLLECTIONS = (Object.keys(COLLECTIONS) as EditableCollection[]).filter(
  (name) => name !== 'offers',
);

function CollectionMenu({ current }: { current: EditableCollection }): ReactNode {
  return (
    <nav
      aria-label="Parts of the guide"
      className="flex shrink-0 overflow-x-auto lg:sticky lg:top-22 lg:max-h-[calc(100dvh-6rem)] lg:w-52 lg:flex-col lg:self-start"
    >
      {GUIDE_COLLECTIONS.map((name) => {
        const { title, icon: Icon } = COLLECTIONS[name];
        return (
          <Link
            key={name}
            href={listHref(name)}
            aria-current={name === current ? 'page' : undefined}
            className="flex min-h-11 shrink-0 items-center gap-3 rounded-xl px-3.5 font-semibold text-quiet -outline-offset-2 transition hover:text-ink aria-[current]:bg-card aria-[current]:text-accent-text"
          >
            <Icon size={18} /> {title}
          </Link>
        );
      })}
    </nav>
  );
}

export function EntriesPage(): ReactNode {
  const collection = useCollectionInAddress() ?? 'places';
  const { title, one } = COLLECTIONS[collection];
  const isOffers = collection === 'offers';

  return (
    <div className="flex flex-col gap-6 lg:flex-row">
      {!isOffers && <CollectionMenu current={collection} />}
      <div className="min-w-0 flex-1 space-y-5">
        <PageHeading
          title={title}
          caption={
            isOffers
              ? 'Visitors see an offer as soon as it is saved.'
              : 'Changes reach visitors when you publish.'
          }
        >
          {isOffers && (
            <Link href="/import/" className={buttonClass('outline')}>
              <FileSpreadsheet size={18} /> Import a CSV
            </Link>
          )}
          <Link href={editHref({ collection })} className={buttonClass('primary')}>
            <Plus size={18} /> New {one}
          </Link>
        </PageHeading>
        <EntryList key={collection} collection={collection} />
      </div>
    </div>
  );
}
