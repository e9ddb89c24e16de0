'use client';

import { useQuery } from '@tanstack/react-query';
import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { editHref, useCollectionInAddress } from '@/lib/collections';
import { officeApi, type EntryAddress } from '@/lib/office-api';
import { Loaded } from '../kit/loaded';
import { NothingHere } from '../shell/nothing-here';
import { EntryForm } from './entry-form';

function SavedEntry(address: EntryAddress): ReactNode {
  const query = useQuery({
    queryKey: ['draft', address],
    queryFn: () => officeApi.draft(address),
    gcTime: 0,
  });
  return (
    <Loaded query={query}>{(draft) => <EntryForm collection={address.collection} opened={draft} />}</Loaded>
  );
}

export function EditPage(): ReactNode {
  const collection = useCollectionInAddress();
  const id = useSearchParams().get('id');
  if (!collection) return <NothingHere />;
  return id ? (
    <SavedEntry key={editHref({ collection, id })} collection={collection} id={id} />
  ) : (
    <EntryForm key={collection} collection={collection} />
  );
}
