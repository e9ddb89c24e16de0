import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const LOOKS = {
  primary: 'bg-accent px-5 text-on-accent hover:brightness-105',
  outline: 'border border-edge bg-card px-4 text-ink hover:bg-page',
  quiet: 'px-3 text-accent-text hover:bg-accent-tint',
  danger: 'bg-bad-tint px-4 text-bad hover:underline',
};

export type ButtonLook = keyof typeof LOOKS;

export function buttonClass(look: ButtonLook): string {
  return clsx(
    'inline-flex min-h-11 items-center justify-center gap-2 rounded-full font-semibold transition duration-150 active:scale-97 disabled:opacity-50',
    LOOKS[look],
  );
}

export function Spinner(): ReactNode {
  return <LoaderCircle size={18} className="shrink-0 motion-safe:animate-spin" />;
}

interface ButtonProps extends ComponentProps<'button'> {
  look?: ButtonLook;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  look = 'outline',
  icon: Icon,
  busy,
  className,
  children,
  disabled,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={clsx(buttonClass(look), className)}
      disabled={disabled || busy}
      {...rest}
    >
      {busy ? <Spinner /> : Icon && <Icon size={18} className="shrink-0" />}
      {children}
    </button>
  );
}

export function IconButton({
  icon: Icon,
  label,
  ...rest
}: ComponentProps<'button'> & { icon: LucideIcon; label: string }): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="grid size-11 shrink-0 place-items-center rounded-full text-quiet transition enabled:hover:bg-accent-tint enabled:hover:text-accent-text disabled:opacity-30"
      {...rest}
    >
      <Icon size={18} />
    </button>
  );
}
