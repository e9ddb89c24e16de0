import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { Failure } from './notice';

interface ConfirmButtonProps {
  label: string;
  icon: LucideIcon;
  question: string;
  consequence: string;
  destructive?: boolean;
  action: () => Promise<unknown>;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function ConfirmButton({
  label,
  icon,
  question,
  consequence,
  destructive,
  action,
}: ConfirmButtonProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const run = useMutation({ mutationFn: action, onSuccess: () => setAsking(false) });
  const close = (): void => {
    setAsking(false);
    run.reset();
  };
  return (
    <>
      <Button look="quiet" icon={icon} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {isAsking && (
        <dialog
          ref={showModal}
          aria-label={question}
          onClose={close}
          className="panel m-auto w-md space-y-4 p-6 text-ink shadow-raised backdrop:bg-on-accent/45"
        >
          <h2 className="text-xl font-extrabold tracking-tight">{question}</h2>
          <p className="text-[15px] text-quiet">{consequence}</p>
          <Failure error={run.error} />
          <div className="flex justify-end gap-2">
            <Button onClick={({ currentTarget }) => currentTarget.closest('dialog')?.close()}>Cancel</Button>
            <Button
              look={destructive ? 'danger' : 'primary'}
              busy={run.isPending}
              onClick={() => run.mutate()}
            >
              {label}
            </Button>
          </div>
        </dialog>
      )}
    </>
  );
}
