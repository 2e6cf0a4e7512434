import { create } from 'zustand';

/** Something that the operating system or another app shows over Kilopost. */
type SystemDialogRequest =
  | { kind: 'settings' }
  | { kind: 'permission'; question: string }
  | { kind: 'externalLink'; url: string };

interface SystemDialogState {
  dialog: (SystemDialogRequest & { onClose: (isConfirmed: boolean) => void }) | null;
}

export const useSystemDialog = create<SystemDialogState>(() => ({ dialog: null }));

/** Resolves when the dialog closes, with whether the user confirmed it. */
export function showSystemDialog(request: SystemDialogRequest): Promise<boolean> {
  useSystemDialog.getState().dialog?.onClose(false);
  return new Promise(resolve => {
    function handleClose(isConfirmed: boolean): void {
      useSystemDialog.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useSystemDialog.setState({ dialog: { ...request, onClose: handleClose } });
  });
}
