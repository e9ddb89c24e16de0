'use client';

import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Suspense, useState, type ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { createQueryClient } from '@/lib/queries';
import { useSession } from '@/stores/session';
import { Loading } from '../kit/loaded';
import { SignInCard } from './sign-in-card';
import { TopBar } from './top-bar';
import { UnsavedReminder } from './unsaved-reminder';

function ForEditors({ children }: { children: ReactNode }): ReactNode {
  const { session, lapsed } = useSession();
  const { isFetched } = useQuery({
    queryKey: ['session'],
    queryFn: async () => {
      useSession.setState({ session: await officeApi.session(), lapsed: false });
      return null;
    },
  });

  if (!session) return isFetched ? <SignInCard /> : <Loading />;
  return (
    <>
      {lapsed && <SignInCard again />}
      <div hidden={lapsed}>
        <Suspense>
          <TopBar editorName={session.name} />
          <main className="page-width space-y-6 pt-8 pb-28">
            <UnsavedReminder />
            {children}
          </main>
        </Suspense>
      </div>
    </>
  );
}

export function Workspace({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <ForEditors>{children}</ForEditors>
    </QueryClientProvider>
  );
}
