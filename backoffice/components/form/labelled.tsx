import { useId, type ReactNode } from 'react';

export interface Captions {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** The label is only read aloud. */
  hideLabel?: boolean;
}

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

function LabelText({ label, optional }: Captions): ReactNode {
  return (
    <>
      {label}
      {optional && <span className="font-normal text-quiet"> (optional)</span>}
    </>
  );
}

function labelClass({ hideLabel }: Captions): string {
  return hideLabel ? 'sr-only' : 'mb-1.5 block text-[13px] font-semibold';
}

export function Remark({ id, hint, error }: Pick<Captions, 'hint' | 'error'> & { id: string }): ReactNode {
  if (error) {
    return (
      <p id={id} data-fault className="mt-1.5 text-[13px] font-semibold text-bad">
        {error}
      </p>
    );
  }
  return (
    hint && (
      <p id={id} className="mt-1.5 text-[13px] text-quiet">
        {hint}
      </p>
    )
  );
}

export function Labelled({
  children,
  ...captions
}: Captions & { children: (control: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const { hint, error } = captions;
  const remarkId = `${id}-remark`;
  return (
    <div className="relative">
      <label htmlFor={id} className={labelClass(captions)}>
        <LabelText {...captions} />
      </label>
      {children({
        id,
        className: 'control',
        'aria-invalid': Boolean(error),
        'aria-describedby': (error ?? hint) && remarkId,
      })}
      <Remark id={remarkId} hint={hint} error={error} />
    </div>
  );
}

export function LabelledGroup({ children, ...captions }: Captions & { children: ReactNode }): ReactNode {
  const id = useId();
  const { hint, error } = captions;
  return (
    <fieldset aria-describedby={(error ?? hint) && id} className="relative">
      <legend className={labelClass(captions)}>
        <LabelText {...captions} />
      </legend>
      {children}
      <Remark id={id} hint={hint} error={error} />
    </fieldset>
  );
}
