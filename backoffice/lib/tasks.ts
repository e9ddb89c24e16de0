import type { Task } from '@periyol/shared/schemas/editing';
import { CalendarClock, Clock, Coins, Languages, RefreshCw, type LucideIcon } from 'lucide-react';

interface TaskKind {
  title: string;
  advice: string;
  icon: LucideIcon;
  pastel: string;
}

export const TASK_KINDS: Record<Task['kind'], TaskKind> = {
  hours: {
    title: 'Unverified hours',
    advice:
      'Visitors see a warning in place of these hours. Confirm them at the gate, by phone or on the official page.',
    icon: Clock,
    pastel: 'bg-peach',
  },
  ageing: {
    title: 'Nearly a year old',
    advice: 'Twelve months after its last check, the app marks a fact "may be outdated".',
    icon: CalendarClock,
    pastel: 'bg-lilac',
  },
  price: {
    title: 'Old prices',
    advice: 'Offers not confirmed for 30 days, and quoted prices whose source is undated or over a year old.',
    icon: Coins,
    pastel: 'bg-sage',
  },
  outdated: {
    title: 'Outdated translations',
    advice: 'The English has changed since these were written. Rewrite each one, or mark it as still right.',
    icon: RefreshCw,
    pastel: 'bg-rose',
  },
  untranslated: {
    title: 'Missing translations',
    advice: 'Visitors read the English wherever their own language is missing.',
    icon: Languages,
    pastel: 'bg-sky',
  },
};
