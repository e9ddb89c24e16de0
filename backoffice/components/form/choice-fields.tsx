import type { EditableCollection } from '@periyol/shared/schemas/editing';
import { Check } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { COLLECTIONS } from '@/lib/collections';
import { optionLabel } from '@/lib/field-wording';
import { useEntries } from '@/lib/queries';
import type { FieldProps } from './field-props';
import { Labelled, LabelledGroup } from './labelled';

const MOST_CHIPS = 3;

function Chip({ label, ...input }: ComponentProps<'input'> & { label: string }): ReactNode {
  return (
    <label className="shows-inner-focus relative inline-flex min-h-11 items-center gap-1 rounded-full border border-edge bg-card px-3.5 font-semibold transition hover:bg-page has-checked:border-accent-text has-checked:bg-accent-tint has-checked:text-accent-text">
      {input.checked && <Check size={15} strokeWidth={3} />}
      {label}
      <input {...input} className="absolute inset-0 size-full cursor-pointer opacity-0" />
    </label>
  );
}

function SelectField({
  options,
  value,
  onChange,
  captions,
}: FieldProps<string | null> & { options: Map<string, string> }): ReactNode {
  return (
    <Labelled {...captions}>
      {(control) => (
        <select {...control} value={value ?? ''} onChange={({ target }) => onChange(target.value || null)}>
          <option value="">{captions.optional ? 'None' : 'Choose…'}</option>
          {value && !options.has(value) && <option value={value}>{optionLabel(value)}</option>}
          {[...options].map(([option, label]) => (
            <option key={option} value={option}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}

export function ChoiceField({
  options,
  ...field
}: FieldProps<string | null> & { options: string[] }): ReactNode {
  if (options.length > MOST_CHIPS) {
    return (
      <SelectField {...field} options={new Map(options.map((option) => [option, optionLabel(option)]))} />
    );
  }
  return (
    <LabelledGroup {...field.captions}>
      <div className="flex flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            type="radio"
            name={field.path.join('.')}
            label={optionLabel(option)}
            checked={field.value === option}
            onChange={() => field.onChange(option)}
          />
        ))}
      </div>
    </LabelledGroup>
  );
}

export function ChoicesField({
  options,
  value,
  onChange,
  captions,
}: FieldProps<string[] | null> & { options: string[] }): ReactNode {
  const isOn = (option: string): boolean => value?.includes(option) ?? false;
  const toggle = (toggled: string): void => {
    const chosen = options.filter((option) => isOn(option) !== (option === toggled));
    onChange(chosen.length === 0 && captions.optional ? null : chosen);
  };
  return (
    <LabelledGroup {...captions}>
      <div className="flex flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            type="checkbox"
            label={optionLabel(option)}
            checked={isOn(option)}
            onChange={() => toggle(option)}
          />
        ))}
      </div>
    </LabelledGroup>
  );
}

export function ReferenceField({
  collections,
  ...field
}: FieldProps<string | null> & { collections: EditableCollection[] }): ReactNode {
  const entries = useEntries(...collections).data?.toSorted((one, other) =>
    one.title.localeCompare(other.title),
  );
  const options = entries?.map(({ id, title, collection }): [string, string] => [
    id,
    collection === collections[0] ? title : `${title} (${COLLECTIONS[collection].one})`,
  ]);
  return <SelectField {...field} options={new Map(options)} />;
}

export function BooleanField({ value, onChange, captions }: FieldProps<boolean>): ReactNode {
  return (
    <label className="flex min-h-11 w-fit cursor-pointer items-center gap-3 font-medium">
      <input
        type="checkbox"
        className="size-5 shrink-0 accent-accent"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
      {captions.label}
    </label>
  );
}
