import { entryTitle } from '@periyol/shared/rules/editing/entryTitle';
import type { EditableCollection, Entry } from '@periyol/shared/schemas/editing';
import { ArrowUpToLine, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { ConfirmButton } from '../kit/confirm-button';

interface EntryActionsProps {
  collection: EditableCollection;
  entry: Entry;
  remove: () => Promise<void>;
}

export function EntryActions({ collection, entry, remove }: EntryActionsProps): ReactNode {
  const title = entryTitle(entry);
  const isOffer = collection === 'offers';
  return (
    <>
      {!isOffer && (
        <ConfirmButton
          label="Show first"
          icon={ArrowUpToLine}
          question={`Show ${title} first?`}
          consequence={`Once published, it leads its list in the app${collection === 'plans' ? ' and is featured on Explore' : ''}.`}
          action={() => officeApi.moveFirst({ collection, id: entry.id })}
        />
      )}
      <ConfirmButton
        label="Remove"
        icon={Trash2}
        destructive
        question={`Remove ${title}?`}
        consequence={
          isOffer
            ? 'Visitors stop seeing it at once. This cannot be undone.'
            : 'It leaves the app when you publish. Until then, you can undo this on the Publish page.'
        }
        action={remove}
      />
    </>
  );
}
