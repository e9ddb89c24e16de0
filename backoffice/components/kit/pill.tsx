import { clsx } from 'clsx';
import type { ReactNode } from 'react';

export const TONES = {
  plain: 'bg-page text-quiet',
  good: 'bg-good-tint text-good',
  warn: 'bg-warn-tint text-warn',
  bad: 'bg-bad-tint text-bad',
  info: 'bg-travel-tint text-travel',
};

export type Tone = keyof typeof TONES;

export function Pill({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return (
    <span
      className={clsx(
        'inline-flex shrink-0 items-center gap-1.5 rounded-full px-2.5 py-1 text-xs font-semibold',
        TONES[tone],
      )}
    >
      <span className="size-1.5 rounded-full bg-current" />
      {label}
    </span>
  );
}
