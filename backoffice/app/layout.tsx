import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { Workspace } from '@/components/shell/workspace';
import './globals.css';

export const metadata: Metadata = {
  title: { default: 'Periyol back office', template: '%s · Periyol back office' },
  robots: { index: false },
};

export default function Layout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="en">
      <body>
        <Workspace>{children}</Workspace>
      </body>
    </html>
  );
}
