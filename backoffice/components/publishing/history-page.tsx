'use client';

import type { EditionSummary } from '@periyol/shared/schemas/editing';
import { useQuery } from '@tanstack/react-query';
import { ChevronDown, ChevronUp, History } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { countChanges, useEditions } from '@/lib/queries';
import { formatMoment } from '@/lib/wording';
import { Button } from '../kit/button';
import { ConfirmButton } from '../kit/confirm-button';
import { Loaded } from '../kit/loaded';
import { Empty, PageHeading } from '../kit/page-parts';
import { Pill } from '../kit/pill';
import { ChangeList } from './change-list';

function EditionChanges({ number }: { number: number }): ReactNode {
  const query = useQuery({
    queryKey: ['edition', number],
    queryFn: () => officeApi.editionChanges(number),
    staleTime: 'static',
  });
  return (
    <div className="mt-4 border-t border-hairline">
      <Loaded query={query}>
        {(changes) =>
          countChanges(changes) > 0 ? (
            <ChangeList changes={changes} />
          ) : (
            <p className="pt-4 text-quiet">Its entries are the same as in the edition before.</p>
          )
        }
      </Loaded>
    </div>
  );
}

function EditionCard({ edition, liveNumber }: { edition: EditionSummary; liveNumber: number }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { number, note, publishedBy, publishedAt } = edition;
  return (
    <li className="panel px-5 py-4">
      <div className="flex flex-wrap items-center gap-x-2">
        <div className="grow basis-64">
          <h2 className="text-xs font-bold tracking-wider text-accent-text uppercase">Edition {number}</h2>
          <p className="mt-0.5 text-base font-bold">{note}</p>
          <p className="text-[13px] text-quiet">
            {publishedBy} · {formatMoment(publishedAt)}
          </p>
        </div>
        {number === liveNumber ? (
          <Pill tone="good" label="Live" />
        ) : (
          <ConfirmButton
            label="Restore"
            icon={History}
            question={`Restore edition ${number}?`}
            consequence={`It is published again at once, as edition ${liveNumber + 1}. Later editions stay in the history, and unpublished drafts are kept.`}
            action={() => officeApi.restore(number, liveNumber)}
          />
        )}
        <Button
          look="quiet"
          icon={isOpen ? ChevronUp : ChevronDown}
          aria-expanded={isOpen}
          onClick={() => setOpen(!isOpen)}
        >
          What changed
        </Button>
      </div>
      {isOpen && <EditionChanges number={number} />}
    </li>
  );
}

export function HistoryPage(): ReactNode {
  return (
    <>
      <PageHeading title="History" caption="Who published what. Times are Cappadocia's." />
      <Loaded query={useEditions()}>
        {([live, ...earlier]) =>
          live ? (
            <ol className="space-y-3">
              {[live, ...earlier].map((edition) => (
                <EditionCard key={edition.number} edition={edition} liveNumber={live.number} />
              ))}
            </ol>
          ) : (
            <Empty
              icon={History}
              title="No editions yet"
              caption="Each time someone publishes, the edition is listed here."
            />
          )
        }
      </Loaded>
    </>
  );
}
