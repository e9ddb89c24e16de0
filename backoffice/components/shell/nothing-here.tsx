import Link from 'next/link';
import type { ReactNode } from 'react';
import { buttonClass } from '../kit/button';
import { PageHeading } from '../kit/page-parts';

export function NothingHere(): ReactNode {
  return (
    <PageHeading title="There is no such page" caption="The address may be mistyped or out of date.">
      <Link href="/" className={buttonClass('primary')}>
        Go to the to-do list
      </Link>
    </PageHeading>
  );
}
