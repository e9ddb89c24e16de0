import { entryTitle } from '@periyol/shared/rules/editing/entryTitle';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useLeaveWarning } from '@/lib/use-leave-warning';
import { keepUnsavedWork, useUnsavedWork } from '@/stores/unsaved-work';
import { Notice } from '../kit/notice';

export function UnsavedReminder(): ReactNode {
  const forms = Object.entries(useUnsavedWork());
  useLeaveWarning(forms.some(([, work]) => work));
  return forms.map(
    ([href, work]) =>
      work && (
        <Notice key={href} tone="warn">
          <p className="flex flex-wrap gap-x-4">
            You left {entryTitle(work.entry) || 'a new entry'} with unsaved changes.
            <Link href={href} className="font-bold underline">
              Go back to it
            </Link>
            <button
              type="button"
              className="font-bold underline"
              onClick={() => keepUnsavedWork(href, undefined)}
            >
              Drop the changes
            </button>
          </p>
        </Notice>
      ),
  );
}
