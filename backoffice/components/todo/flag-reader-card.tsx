import type { Todo } from '@periyol/shared/schemas/editing';
import type { ReactNode } from 'react';
import { formatMoment } from '@/lib/wording';
import { Card } from '../kit/page-parts';
import { Pill, type Tone } from '../kit/pill';

const GET_HELP = 'Tell whoever runs the server.';

const STATES: Record<Todo['flagReader']['state'], { tone: Tone; label: string; meaning: string }> = {
  working: { tone: 'good', label: 'Working', meaning: "The authority's page is being read on time." },
  waiting: { tone: 'plain', label: 'Waiting', meaning: "The authority's page has not been read yet." },
  late: { tone: 'warn', label: 'Late', meaning: `No read has been tried for a while. ${GET_HELP}` },
  failing: { tone: 'bad', label: 'Failing', meaning: `New flags are not reaching visitors. ${GET_HELP}` },
  off: { tone: 'warn', label: 'Not set up', meaning: `Visitors get no balloon flags. ${GET_HELP}` },
};

export function FlagReaderCard({ state, readAt, failure }: Todo['flagReader']): ReactNode {
  const { tone, label, meaning } = STATES[state];
  return (
    <Card title="Balloon flag reader" caption={meaning}>
      <div className="flex flex-wrap items-center gap-2 text-[13px] text-quiet">
        <Pill tone={tone} label={label} />
        {readAt && `Last read ${formatMoment(readAt)}`}
      </div>
      {failure && <p className="rounded-xl bg-page p-3 text-[13px]">{failure}</p>}
    </Card>
  );
}
