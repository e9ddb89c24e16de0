import Link from 'next/link';
import type { ReactNode } from 'react';
import { useEditions, useWaitingChanges } from '@/lib/queries';
import { counted, formatMoment } from '@/lib/wording';
import { buttonClass } from '../kit/button';
import { Card } from '../kit/page-parts';
import { Pill } from '../kit/pill';

export function LiveEditionCard(): ReactNode {
  const editions = useEditions().data;
  const waiting = useWaitingChanges();
  if (!editions) return null;

  const [live] = editions;
  return (
    <Card
      title={live ? `Edition ${live.number} is live` : 'Nothing is published yet'}
      caption={
        live
          ? `${live.publishedBy}, ${formatMoment(live.publishedAt)}`
          : 'Visitors have the guide that came with the app.'
      }
    >
      {live && waiting === 0 && <Pill tone="good" label="Everything is published" />}
      {waiting !== undefined && waiting > 0 && (
        <Link href="/publish/" className={buttonClass('primary')}>
          Review {counted(waiting, 'change')}
        </Link>
      )}
    </Card>
  );
}
