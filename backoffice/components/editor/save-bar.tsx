import type { EditableCollection } from '@periyol/shared/schemas/editing';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useReview } from '@/lib/queries';
import { Button, buttonClass } from '../kit/button';
import { Failure } from '../kit/notice';
import { Pill } from '../kit/pill';
import type { EntryEditor } from './use-entry-editor';

function StatePill({
  editor,
  isPublished,
}: {
  editor: EntryEditor;
  isPublished: boolean | undefined;
}): ReactNode {
  if (Object.keys(editor.errors).length > 0) return <Pill tone="bad" label="Correct the marked fields" />;
  if (editor.isChanged || !editor.base) return <Pill tone="warn" label="Not saved" />;
  if (isPublished === undefined) return <Pill tone="plain" label="Saved" />;
  return isPublished ? (
    <Pill tone="good" label="Live in the app" />
  ) : (
    <Pill tone="info" label="Saved, not published" />
  );
}

export function SaveBar({
  collection,
  editor,
}: {
  collection: EditableCollection;
  editor: EntryEditor;
}): ReactNode {
  const review = useReview();
  const waiting = review.isFetching ? undefined : review.data?.changes.entries;
  const isPublished = waiting?.every(
    (change) => change.collection !== collection || change.id !== editor.entry.id,
  );

  return (
    <div className="fixed inset-x-0 bottom-0 z-10 border-t border-hairline bg-card">
      <div className="page-width space-y-2 py-3">
        <Failure error={editor.saveError} />
        <div className="flex flex-wrap items-center justify-end gap-2">
          <p role="status" className="grow">
            <StatePill editor={editor} isPublished={isPublished} />
          </p>
          {isPublished === false && !editor.isChanged && (
            <Link href="/publish/" className={buttonClass('outline')}>
              Review and publish
            </Link>
          )}
          <Button
            type="submit"
            look="primary"
            busy={editor.isSaving}
            disabled={editor.base && !editor.isChanged}
          >
            {collection === 'offers' ? 'Save and go live' : 'Save draft'}
          </Button>
        </div>
      </div>
    </div>
  );
}
