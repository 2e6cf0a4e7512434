import type { ReactElement } from 'react';
import { useSystemDialog } from '../system-dialog.store';
import { ControlPanel } from './control-panel.component';
import { SystemDialog } from './system-dialog.component';

export function SystemDialogHost(): ReactElement | null {
  const { dialog } = useSystemDialog();
  if (!dialog) return null;

  switch (dialog.kind) {
    case 'settings':
      return (
        <SystemDialog
          title="Phone settings"
          confirmLabel="Back to Kilopost"
          onClose={dialog.onClose}
        >
          <ControlPanel />
        </SystemDialog>
      );
    case 'permission':
      return (
        <SystemDialog
          title={dialog.question}
          confirmLabel="Allow"
          cancelLabel="Deny"
          onClose={dialog.onClose}
        />
      );
    case 'externalLink':
      return (
        <SystemDialog
          title="A phone opens this link in another app"
          confirmLabel="Back to Kilopost"
          onClose={dialog.onClose}
        >
          {dialog.url}
        </SystemDialog>
      );
  }
}
