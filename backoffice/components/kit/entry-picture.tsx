import type { Picture } from '@periyol/shared/schemas/basics';
import { clsx } from 'clsx';
import Image from 'next/image';
import type { ReactNode } from 'react';
import { API_ROOT } from '@/lib/request';

export function EntryPicture({ picture, className }: { picture: Picture; className: string }): ReactNode {
  const path = picture.kind === 'photo' ? `photos/${picture.thumbHash}` : `illustrations/${picture.id}`;
  return (
    <Image
      src={`${API_ROOT}/${path}`}
      alt=""
      width={400}
      height={250}
      className={clsx('shrink-0 rounded-xl bg-peach object-cover', className)}
    />
  );
}
