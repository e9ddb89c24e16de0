import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { blankValue, fieldKind, type FieldKind, type Schema, type Shape } from '@/lib/field-kinds';
import { wordingOf } from '@/lib/field-wording';
import { useToday } from '@/stores/session';
import { BooleanField, ChoiceField, ChoicesField, ReferenceField } from './choice-fields';
import { useErrorAt, type Bound, type DrawFields, type FieldProps } from './field-props';
import { LabelledGroup } from './labelled';
import { LineField } from './line-field';
import { ListField } from './list-field';
import { OptionalPart } from './optional-part';
import { PictureField } from './picture-field';
import { PositionMap } from './position-map';
import { TranslatedField } from './translated-field';
import { InputField, MonthDayField, NumberField } from './typed-fields';

type Values = Record<string, unknown>;

function widthClass(field: FieldKind): string | undefined {
  if (field.kind === 'input' && field.type === 'time') return '@lg:col-span-2';
  if (field.kind === 'input' && field.type === 'url') return undefined;
  return ['input', 'number', 'month-day', 'choice', 'reference'].includes(field.kind)
    ? '@lg:col-span-3'
    : undefined;
}

/** Verifying hours or a fee, or entering an offer's price, is a check made today. */
function datedBy(changed: Values, today: string): Values {
  if (changed.status === 'verified') return { checkedAt: today };
  return 'priceTry' in changed ? { updatedAt: today } : {};
}

function Control({ field, ...bound }: FieldProps<unknown> & { field: FieldKind }): ReactNode {
  const today = useToday();
  // The schema that chose the control also vouches for the type of its value.
  const props = bound as FieldProps<never>;
  const drawFields: DrawFields = (shape) => <SchemaFields {...props} shape={shape} />;

  switch (field.kind) {
    case 'text':
      return <TranslatedField {...props} />;
    case 'input':
      return <InputField {...props} type={field.type} />;
    case 'number':
      return <NumberField {...props} />;
    case 'month-day':
      return <MonthDayField {...props} />;
    case 'boolean':
      return <BooleanField {...props} />;
    case 'choice':
      return <ChoiceField {...props} options={field.options} />;
    case 'choices':
      return <ChoicesField {...props} options={field.options} />;
    case 'reference':
      return <ReferenceField {...props} collections={field.collections} />;
    case 'picture':
      return <PictureField {...props} drawFields={drawFields} />;
    case 'line':
      return <LineField {...props} drawFields={drawFields} />;
    case 'group':
      return (
        <LabelledGroup {...bound.captions}>
          <div className={clsx(!bound.captions.hideLabel && 'rounded-2xl border border-hairline p-4')}>
            {drawFields(field.shape)}
          </div>
        </LabelledGroup>
      );
    case 'list': {
      const itemPath = [...bound.path, 0];
      const item = fieldKind(field.item, itemPath);
      return (
        <ListField
          {...props}
          boxed={item.kind === 'group'}
          newItem={() => blankValue(item, itemPath, today)}
          drawItem={(boundItem) => <SchemaField {...boundItem} schema={field.item} />}
        />
      );
    }
  }
}

function SchemaField({ schema, ...bound }: Bound<unknown> & { schema: Schema }): ReactNode {
  const { path } = bound;
  const today = useToday();
  const field = fieldKind(schema, path);
  const { label, hint, hideLabel } = wordingOf(path);
  const captions = { label, hint, hideLabel, error: useErrorAt(path), optional: field.optional };
  const control = <Control {...bound} field={field} captions={captions} />;

  if (!field.optional || (field.kind !== 'group' && field.kind !== 'text')) return control;
  return (
    <OptionalPart
      {...bound}
      captions={captions}
      newValue={() => blankValue({ ...field, optional: false }, path, today)}
    >
      {control}
    </OptionalPart>
  );
}

/** A control for each field of `shape`, which may be only some of the fields of `value`. */
export function SchemaFields({ shape, path, value, onChange }: Bound<Values> & { shape: Shape }): ReactNode {
  const today = useToday();
  const change = (fields: Values): void => onChange({ ...value, ...fields, ...datedBy(fields, today) });

  return (
    <div className="@container">
      <div className="grid grid-cols-1 gap-4 @lg:grid-cols-6">
        {Object.entries(shape).map(([key, schema]) => (
          <Fragment key={key}>
            {key === 'lat' && (
              <PositionMap lat={value.lat} lon={value.lon} onPick={(point) => change({ ...point })} />
            )}
            <div className={clsx('col-span-full', widthClass(fieldKind(schema, [...path, key])))}>
              <SchemaField
                schema={schema}
                path={[...path, key]}
                value={value[key]}
                onChange={(next) => change({ [key]: next })}
              />
            </div>
          </Fragment>
        ))}
      </div>
    </div>
  );
}
