import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { wordingOf } from '@/lib/field-wording';
import { Button, IconButton } from '../kit/button';
import type { Bound, FieldProps } from './field-props';
import { LabelledGroup } from './labelled';

interface ListFieldProps extends FieldProps<unknown[]> {
  /** Items of several fields get a titled box each, and can be reordered. */
  boxed: boolean;
  newItem: () => unknown;
  drawItem: (item: Bound<unknown>) => ReactNode;
}

export function ListField({
  boxed,
  newItem,
  drawItem,
  path,
  value,
  onChange,
  captions,
}: ListFieldProps): ReactNode {
  const move = (from: number, to: number): void =>
    onChange(value.toSpliced(from, 1).toSpliced(to, 0, value[from]));

  return (
    <LabelledGroup {...captions}>
      <div className="space-y-2">
        {value.map((item, index) => {
          const { label } = wordingOf([...path, index]);
          const name = label.toLowerCase();
          const field = drawItem({
            path: [...path, index],
            value: item,
            onChange: (next) => onChange(value.with(index, next)),
          });
          const remove = (
            <IconButton
              icon={Trash2}
              label={`Remove ${name}`}
              onClick={() => onChange(value.toSpliced(index, 1))}
            />
          );
          return boxed ? (
            <div key={index} className="rounded-2xl bg-page px-4 pt-1 pb-4">
              <div className="-me-3 flex items-center">
                <span className="grow text-xs font-bold tracking-wider text-accent-text uppercase">
                  {label}
                </span>
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onClick={() => move(index, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${name} down`}
                  disabled={index === value.length - 1}
                  onClick={() => move(index, index + 1)}
                />
                {remove}
              </div>
              {field}
            </div>
          ) : (
            <div key={index} className="-me-2 flex gap-1">
              <div className="min-w-0 flex-1">{field}</div>
              {remove}
            </div>
          );
        })}
        <Button look="quiet" icon={Plus} className="-ms-3" onClick={() => onChange([...value, newItem()])}>
          Add {wordingOf(path).item.toLowerCase()}
        </Button>
      </div>
    </LabelledGroup>
  );
}
