import type { ListedCollection } from '@periyol/shared/rules/guide/guideListing';
import type { ReactNode } from 'react';
import { useListing } from '../../guide/useGuide';
import { EntryTile } from '../EntryTile';
import { Grid } from '../Grid';
import { Heading } from '../Heading';

interface Props {
  title: string;
  entries: Partial<Record<ListedCollection, { id: string | null }[]>>;
}

export function RelatedEntries({ title, entries }: Props): ReactNode {
  const related = useListing().filter((listed) =>
    entries[listed.collection]?.some(({ id }) => id === listed.id),
  );
  if (related.length === 0) return null;
  return (
    <>
      <Heading title={title} />
      <Grid>
        {related.map((entry) => (
          <EntryTile key={entry.collection + entry.id} entry={entry} />
        ))}
      </Grid>
    </>
  );
}
