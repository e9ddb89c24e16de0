import type { Metadata } from 'next';

export { ImportPage as default } from '@/components/offers/import-page';

export const metadata: Metadata = { title: 'Import offers' };
