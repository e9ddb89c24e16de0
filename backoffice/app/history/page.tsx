import type { Metadata } from 'next';

export { HistoryPage as default } from '@/components/publishing/history-page';

export const metadata: Metadata = { title: 'History' };
