import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { listHref, useCollectionInAddress } from '@/lib/collections';
import { officeApi } from '@/lib/office-api';
import { useWaitingChanges } from '@/lib/queries';
import { IconButton } from '../kit/button';
import { Failure } from '../kit/notice';
import { Wordmark } from './wordmark';

const AREAS = {
  'To do': '/',
  Guide: listHref('places'),
  Offers: listHref('offers'),
  Publish: '/publish/',
  History: '/history/',
};

function useCurrentArea(): string {
  const pathname = usePathname();
  const collection = useCollectionInAddress();
  if (collection === 'offers' || pathname === '/import/') return AREAS.Offers;
  return collection ? AREAS.Guide : pathname;
}

export function TopBar({ editorName }: { editorName: string }): ReactNode {
  const current = useCurrentArea();
  const waiting = useWaitingChanges() ?? 0;
  const signOut = useMutation({ mutationFn: officeApi.signOut, onSuccess: () => window.location.reload() });

  return (
    <header className="top-0 z-20 border-b border-hairline bg-card md:sticky">
      <div className="page-width flex min-h-[62px] flex-wrap items-center gap-x-8 py-2">
        <Link href="/">
          <Wordmark />
        </Link>
        <nav
          aria-label="Main"
          className="order-last flex w-full flex-wrap justify-between md:order-none md:w-auto md:gap-1"
        >
          {Object.entries(AREAS).map(([label, href]) => (
            <Link
              key={href}
              href={href}
              aria-current={href === current ? 'page' : undefined}
              className="relative flex min-h-11 items-center gap-2 rounded-xl md:rounded-full px-1.5 text-[13px] font-semibold transition hover:text-accent-text aria-[current]:bg-accent-tint aria-[current]:text-accent-text md:px-4 md:text-[15px]"
            >
              {label}
              {href === AREAS.Publish && waiting > 0 && (
                <span className="rounded-full bg-accent px-2 py-0.5 text-xs font-bold text-on-accent max-md:absolute max-md:-end-2 max-md:-top-1.5">
                  {waiting}
                  <span className="sr-only"> waiting</span>
                </span>
              )}
            </Link>
          ))}
        </nav>
        <div className="ms-auto flex min-w-0 flex-1 items-center justify-end gap-1 text-quiet">
          <span className="truncate">{editorName}</span>
          <IconButton icon={LogOut} label="Sign out" onClick={() => signOut.mutate()} />
        </div>
      </div>
      <Failure error={signOut.error} />
    </header>
  );
}
