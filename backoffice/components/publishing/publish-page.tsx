'use client';

import type { EditionSummary, Review } from '@periyol/shared/schemas/editing';
import { CircleCheck, Undo2 } from 'lucide-react';
import Link from 'next/link';
import { useState, type ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { countChanges, useReview } from '@/lib/queries';
import { buttonClass } from '../kit/button';
import { ConfirmButton } from '../kit/confirm-button';
import { Loaded } from '../kit/loaded';
import { Notice } from '../kit/notice';
import { Empty, PageHeading } from '../kit/page-parts';
import { ChangeList } from './change-list';
import { PublishForm } from './publish-form';

function Pending({
  review,
  onPublished,
}: {
  review: Review;
  onPublished: (edition: EditionSummary) => void;
}): ReactNode {
  if (countChanges(review.changes) === 0) {
    return (
      <div className="panel">
        <Empty
          icon={CircleCheck}
          title="Nothing is waiting"
          caption="Saved changes to the guide gather here until someone publishes them."
        >
          <Link href="/" className={buttonClass('primary')}>
            See what needs doing
          </Link>
        </Empty>
      </div>
    );
  }
  return (
    <div className="with-side-column">
      <div className="panel px-5 py-1">
        <ChangeList
          changes={review.changes}
          drawAction={(change) => (
            <ConfirmButton
              label="Undo"
              icon={Undo2}
              destructive
              question={`Undo the change to ${change.title}?`}
              consequence={
                change.kind === 'added'
                  ? 'It was never published, so it is deleted for good.'
                  : 'It goes back to how it is published. What was saved since is lost.'
              }
              action={() => officeApi.discard(change, review.fingerprint)}
            />
          )}
        />
      </div>
      <PublishForm review={review} onPublished={onPublished} />
    </div>
  );
}

export function PublishPage(): ReactNode {
  const [published, setPublished] = useState<EditionSummary>();
  return (
    <>
      <PageHeading title="Publish" caption="Everything that any editor has saved since the last edition." />
      {published && (
        <Notice tone="good">
          Edition {published.number} is published. Phones offer the update when they are next online.
        </Notice>
      )}
      <Loaded query={useReview()}>
        {(review) => <Pending review={review} onPublished={setPublished} />}
      </Loaded>
    </>
  );
}
