import type { Metadata } from 'next';

export { PublishPage as default } from '@/components/publishing/publish-page';

export const metadata: Metadata = { title: 'Publish' };
