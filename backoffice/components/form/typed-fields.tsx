import { webUrlSchema } from '@periyol/shared/schemas/basics';
import { clsx } from 'clsx';
import { ExternalLink } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { readTypedNumber } from '@/lib/typed-number';
import type { FieldProps } from './field-props';
import { Labelled, LabelledGroup } from './labelled';

const MONEY_FIELDS = new Set<unknown>(['priceTry', 'amount', 'euros']);

function twoDigitsUpTo(last: number): string[] {
  return Array.from({ length: last }, (_, index) => String(index + 1).padStart(2, '0'));
}

function monthName(month: string): string {
  return new Date(2000, Number(month) - 1).toLocaleString('en', { month: 'long' });
}

export function InputField({
  type,
  value,
  onChange,
  captions,
}: FieldProps<string | null> & { type: string }): ReactNode {
  const link = type === 'url' ? webUrlSchema.safeParse(value).data : undefined;
  return (
    <Labelled {...captions}>
      {(control) => (
        <div className="relative">
          <input
            {...control}
            type={type}
            className={clsx(control.className, link && 'truncate pe-11')}
            value={value ?? ''}
            onChange={({ target }) => onChange(target.value || (captions.optional ? null : ''))}
          />
          {link && (
            <a
              href={link}
              target="_blank"
              rel="noreferrer"
              aria-label={`Open ${new URL(link).host} in a new tab`}
              className="absolute end-0 top-0 grid size-11 place-items-center rounded-xl text-accent-text"
            >
              <ExternalLink size={16} />
            </a>
          )}
        </div>
      )}
    </Labelled>
  );
}

export function NumberField({ path, value, onChange, captions }: FieldProps<number | null>): ReactNode {
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null =>
    readTypedNumber(
      text,
      path.some((key) => MONEY_FIELDS.has(key)),
    );
  return (
    <Labelled {...captions}>
      {(control) => (
        <input
          {...control}
          inputMode="decimal"
          value={read(typed) === value ? typed : (value ?? '')}
          onChange={({ target }) => {
            setTyped(target.value);
            onChange(read(target.value));
          }}
          // Shows the number as it was understood.
          onBlur={() => value !== null && setTyped('')}
        />
      )}
    </Labelled>
  );
}

export function MonthDayField({ value, onChange, captions }: FieldProps<string | null>): ReactNode {
  const [month = '', day = ''] = value?.split('-') ?? [];
  return (
    <LabelledGroup {...captions} error={captions.error && 'Choose a day and a month.'}>
      <div className="grid grid-cols-[5.5rem_1fr] gap-2">
        <select
          aria-label="Day"
          className="control"
          value={day}
          onChange={({ target }) => onChange(`${month}-${target.value}`)}
        >
          <option value="">Day</option>
          {twoDigitsUpTo(31).map((option) => (
            <option key={option} value={option}>
              {Number(option)}
            </option>
          ))}
        </select>
        <select
          aria-label="Month"
          className="control"
          value={month}
          onChange={({ target }) => onChange(`${target.value}-${day}`)}
        >
          <option value="">Month</option>
          {twoDigitsUpTo(12).map((option) => (
            <option key={option} value={option}>
              {monthName(option)}
            </option>
          ))}
        </select>
      </div>
    </LabelledGroup>
  );
}
