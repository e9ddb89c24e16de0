import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@periyol/shared/schemas/editing';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { officeApi } from '@/lib/office-api';
import { useSession } from '@/stores/session';
import { Labelled } from '../form/labelled';
import { Button } from '../kit/button';
import { Failure } from '../kit/notice';
import { PageHeading } from '../kit/page-parts';
import { Skyline } from './skyline';
import { Wordmark } from './wordmark';

export function SignInCard({ again }: { again?: boolean }): ReactNode {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(credentialsSchema) });
  const signIn = useMutation({
    mutationFn: officeApi.signIn,
    onSuccess: (session) => useSession.setState({ session, lapsed: false }),
  });
  const submit = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <main className="grid min-h-dvh place-items-center bg-linear-to-b from-lilac via-rose to-peach p-5">
      <Skyline />
      <form
        noValidate
        onSubmit={(event) => void submit(event)}
        className="panel relative w-full max-w-md space-y-5 rounded-3xl p-8 shadow-raised"
      >
        <Wordmark />
        <PageHeading
          title={again ? 'Sign in again' : 'Sign in'}
          caption={
            again
              ? 'Your session has ended. What you typed is still here.'
              : 'The back office of the Cappadocia guide.'
          }
        />
        <Labelled label="Email" error={formState.errors.email?.message}>
          {(control) => <input type="email" autoComplete="username" {...control} {...register('email')} />}
        </Labelled>
        <Labelled label="Password" error={formState.errors.password?.message}>
          {(control) => (
            <input type="password" autoComplete="current-password" {...control} {...register('password')} />
          )}
        </Labelled>
        <Failure error={signIn.error} />
        <Button type="submit" look="primary" className="w-full" busy={signIn.isPending}>
          Sign in
        </Button>
        <p className="text-center text-[13px] text-balance text-quiet">
          For an account or a new password, ask whoever runs this server.
        </p>
      </form>
    </main>
  );
}
