import { clsx } from 'clsx';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { buttonClass, Spinner, type ButtonLook } from './button';

interface FileButtonProps {
  label: string;
  accept: string;
  busy: boolean;
  look?: ButtonLook;
  onChoose: (file: File) => void;
}

export function FileButton({ label, accept, busy, look = 'outline', onChoose }: FileButtonProps): ReactNode {
  return (
    <label className={clsx(buttonClass(look), 'shows-inner-focus relative cursor-pointer')}>
      {busy ? <Spinner /> : <Upload size={18} />}
      {label}
      <input
        type="file"
        className="sr-only"
        accept={accept}
        disabled={busy}
        onChange={({ target }) => {
          if (target.files?.[0]) onChoose(target.files[0]);
          // Lets the same file be chosen again once it has been corrected.
          target.value = '';
        }}
      />
    </label>
  );
}
