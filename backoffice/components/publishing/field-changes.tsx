import { isRecord } from '@periyol/shared/rules/editing/fieldChanges';
import { pictureSchema } from '@periyol/shared/schemas/basics';
import type { FieldChange } from '@periyol/shared/schemas/editing';
import { trailLineSchema } from '@periyol/shared/schemas/trail';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { pathLabel, wordingOf } from '@/lib/field-wording';
import { describeLine } from '@/lib/wording';
import { EntryPicture } from '../kit/entry-picture';

function inPlainWords(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  if (Array.isArray(value)) return value.map(inPlainWords).join(value.some(isRecord) ? '\n' : ', ') || 'None';
  if (!isRecord(value)) return 'None';
  if (typeof value.en === 'string') return value.en;

  const line = trailLineSchema.safeParse(value).data;
  if (line) return `${describeLine(line.segments)}, ${line.accuracy}, ${line.credit}`;
  return Object.entries(value)
    .filter(([, field]) => field !== null)
    .map(([key, field]) => `${wordingOf([key]).label}: ${inPlainWords(field)}`)
    .join(' · ');
}

function Value({ value }: { value: unknown }): ReactNode {
  const picture = pictureSchema.safeParse(value).data;
  if (!picture) return <bdi>{inPlainWords(value)}</bdi>;
  return (
    <span className="flex items-center gap-3">
      <EntryPicture picture={picture} className="h-14 w-20" />
      {picture.kind === 'photo' ? `Photo by ${picture.author}, ${picture.licence}` : 'Illustration'}
    </span>
  );
}

export function FieldChanges({ changes }: { changes: FieldChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <dl className="space-y-3">
      {changes.map(({ path, before, after }, index) => (
        <div key={index}>
          <dt className="mb-1 text-[13px] font-semibold">{pathLabel(path)}</dt>
          <dd className="relative grid grid-cols-[minmax(0,1fr)_auto_minmax(0,1fr)] items-start gap-2 whitespace-pre-line">
            <span className="rounded-xl bg-page px-3 py-2 text-quiet">
              <span className="sr-only">Was: </span>
              <Value value={before} />
            </span>
            <ArrowRight size={16} className="mt-2.5 text-quiet" />
            <span className="rounded-xl bg-good-tint px-3 py-2">
              <span className="sr-only">Now: </span>
              <Value value={after} />
            </span>
          </dd>
        </div>
      ))}
    </dl>
  );
}
