import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../../../core/required-context';
import { AppText } from '../app-text.component';
import { Button } from '../button.component';
import { Column } from '../layout.component';
import { Sheet } from './sheet.component';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a confirmation sheet and resolves with the user's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    request => new Promise(resolve => setConfirmation({ ...request, resolve })),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Sheet title={confirmation.title} onClose={() => resolveConfirmation(false)}>
          <AppText variant="input" color="secondary">
            {confirmation.message}
          </AppText>
          <Column gap="sm">
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={confirmation.cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={() => resolveConfirmation(false)}
            />
          </Column>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
