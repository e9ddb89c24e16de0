import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field } from '../Field';

interface Props<Values extends FieldValues, Output> extends ComponentProps<typeof Field> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the value is refused. */
  error: string;
}

/** It sets no `maxLength`, which would cut pinyin short: lengths are checked on saving. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? error : undefined}
    />
  );
}
