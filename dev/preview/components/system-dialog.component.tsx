import type { ReactElement, ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  onClose: (isConfirmed: boolean) => void;
  children?: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // showModal focuses the first control, which would draw a focus ring on it.
  dialog?.focus();
}

export function SystemDialog({
  title,
  confirmLabel,
  cancelLabel,
  onClose,
  children,
}: SystemDialogProps): ReactElement {
  return (
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={title}
      onCancel={() => onClose(false)}
    >
      <h1>{title}</h1>
      <div>{children}</div>
      <footer>
        {cancelLabel && <button onClick={() => onClose(false)}>{cancelLabel}</button>}
        <button data-testid="system-dialog-confirm" onClick={() => onClose(true)}>
          {confirmLabel}
        </button>
      </footer>
    </dialog>
  );
}
