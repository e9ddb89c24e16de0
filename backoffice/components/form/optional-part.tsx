import { Minus, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import type { FieldProps } from './field-props';

interface OptionalPartProps extends FieldProps<unknown> {
  newValue: () => unknown;
  children: ReactNode;
}

export function OptionalPart({
  value,
  onChange,
  captions,
  newValue,
  children,
}: OptionalPartProps): ReactNode {
  const isAbsent = value === null;
  return (
    <>
      {!isAbsent && children}
      <Button
        look="quiet"
        icon={isAbsent ? Plus : Minus}
        className="-ms-3"
        onClick={() => onChange(isAbsent ? newValue() : null)}
      >
        {isAbsent ? 'Add' : 'Remove'} {captions.label.toLowerCase()}
      </Button>
    </>
  );
}
