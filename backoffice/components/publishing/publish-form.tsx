import { zodResolver } from '@hookform/resolvers/zod';
import { editionNoteSchema, type EditionSummary, type Review } from '@periyol/shared/schemas/editing';
import { useMutation } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { editHref } from '@/lib/collections';
import { pathLabel } from '@/lib/field-wording';
import { officeApi } from '@/lib/office-api';
import { countChanges } from '@/lib/queries';
import { counted } from '@/lib/wording';
import { Labelled } from '../form/labelled';
import { Button } from '../kit/button';
import { Failure, Notice } from '../kit/notice';
import { Card } from '../kit/page-parts';

function Checks({ problems }: Pick<Review, 'problems'>): ReactNode {
  if (problems.length === 0) return <Notice tone="good">The whole guide passes its checks.</Notice>;
  return (
    <Notice tone="bad">
      <p className="font-bold">Correct these first:</p>
      {problems.map((problem, index) => (
        <p key={index}>
          <Link href={editHref(problem)} className="font-bold underline">
            {problem.title}
          </Link>{' '}
          {problem.path.length > 0 && `(${pathLabel(problem.path)}) `}
          {problem.message}
        </p>
      ))}
    </Notice>
  );
}

export function PublishForm({
  review,
  onPublished,
}: {
  review: Review;
  onPublished: (edition: EditionSummary) => void;
}): ReactNode {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(editionNoteSchema) });
  const publish = useMutation({
    mutationFn: (note: string) => officeApi.publish(review.fingerprint, note),
    onSuccess: onPublished,
  });
  const submit = handleSubmit(({ note }) => publish.mutate(note));

  return (
    <form noValidate onSubmit={(event) => void submit(event)} className="lg:sticky lg:top-22">
      <Card title="New edition" caption="Once published it never changes, and it can be restored later.">
        <Checks problems={review.problems} />
        <Labelled label="Note for the history" error={formState.errors.note?.message}>
          {(control) => <input {...control} {...register('note')} />}
        </Labelled>
        <Failure error={publish.error} />
        <Button
          type="submit"
          look="primary"
          className="w-full"
          busy={publish.isPending}
          disabled={review.problems.length > 0}
        >
          Publish {counted(countChanges(review.changes), 'change')}
        </Button>
      </Card>
    </form>
  );
}
