import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { useSessionManager } from '../../../core/session.context';
import { AppText } from '../../../shared/components/app-text.component';
import { Button } from '../../../shared/components/button.component';
import { Header } from '../../../shared/components/header.component';
import { Screen } from '../../../shared/components/screen.component';
import { useConfirmation } from '../../../shared/components/sheets/confirmation.component';
import { colors } from '../../../shared/theme';
import { AccountCard } from './account-card.component';

interface ProfileLayoutProps {
  signOutMessage: string;
  children: ReactNode;
}

export function ProfileLayout({ signOutMessage, children }: ProfileLayoutProps): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();

  async function signOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.signOutTitle'),
      message: signOutMessage,
      confirmLabel: t('profile.confirmSignOut'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.endSession();
  }

  return (
    <Screen isTab header={<Header leading="none" title={t('profile.title')} />}>
      <AccountCard />
      {children}
      <Button
        label={t('profile.signOut')}
        icon="log-out-outline"
        variant="dangerOutline"
        style={{ borderColor: colors.border }}
        onPress={signOut}
      />
      <AppText variant="detail" color="muted" align="center">
        Kilopost {version}
      </AppText>
    </Screen>
  );
}
