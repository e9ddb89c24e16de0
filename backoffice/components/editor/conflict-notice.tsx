import type { ReactNode } from 'react';
import { pathLabel } from '@/lib/field-wording';
import { Notice } from '../kit/notice';
import { Card } from '../kit/page-parts';
import { FieldChanges } from '../publishing/field-changes';
import type { Conflict } from './use-entry-editor';

function takeFocus(element: HTMLElement | null): void {
  element?.focus();
}

export function ConflictNotice({ editedBy, theirChanges, clashes }: Conflict): ReactNode {
  return (
    <div ref={takeFocus} tabIndex={-1} className="rounded-2xl ring-2 ring-warn">
      <Card
        title={`${editedBy} saved this while you were editing`}
        caption="Nothing of yours is saved yet. The form now holds their changes as well as yours: look it over, then save again."
      >
        <FieldChanges changes={theirChanges} />
        {clashes.length > 0 && (
          <Notice tone="warn">
            You both changed: {clashes.map(pathLabel).join(', ')}. The form shows your version, and saving
            replaces theirs.
          </Notice>
        )}
      </Card>
    </div>
  );
}
