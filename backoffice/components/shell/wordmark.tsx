import Image from 'next/image';
import type { ReactNode } from 'react';

export function Wordmark(): ReactNode {
  return (
    <span className="flex items-center gap-2.5 text-[22px] font-extrabold tracking-tight">
      <Image src="/admin/icon.png" alt="" width={32} height={32} className="rounded-full" />
      Periyol
    </span>
  );
}
