import type { Metadata } from 'next';

export { EntriesPage as default } from '@/components/entries/entries-page';

export const metadata: Metadata = { title: 'Content' };
