import type { Metadata } from 'next';

export { EditPage as default } from '@/components/editor/edit-page';

export const metadata: Metadata = { title: 'Edit' };
