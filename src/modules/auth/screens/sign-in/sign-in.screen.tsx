import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Column } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { BrandMark } from '../../components/brand-mark.component';
import { PasswordField, UsernameField } from '../../components/credential-fields.component';
import { LanguageSwitch } from '../../components/language-switch.component';
import { styles } from './sign-in.style';
import { useSignInViewModel } from './sign-in.view-model';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    control,
    submission,
    isServerUnreachable,
    sessionEndReason,
    focusPassword,
    openForgotPassword,
  } = useSignInViewModel();

  return (
    <Screen>
      <Column gap="lg" style={styles.form}>
        <Column style={styles.brand}>
          <BrandMark />
          <AppText role="heading" variant="brand" style={styles.appName}>
            Kilopost
          </AppText>
          <AppText variant="input" color="secondary" align="center">
            {t('auth.tagline')}
          </AppText>
        </Column>
        {sessionEndReason === 'expired' && (
          <Notice tone="warning" message={t('errors.session_ended')} />
        )}
        {sessionEndReason === 'account_disabled' && (
          <Notice tone="danger" message={t('errors.account_disabled')} />
        )}
        <ErrorNotice error={submission.error} />
        <UsernameField
          control={control}
          name="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusPassword}
        />
        <Column gap="xs">
          <PasswordField
            control={control}
            name="password"
            onSubmitEditing={() => submission.runTask()}
          />
          <Button
            label={t('auth.forgotPassword')}
            variant="text"
            isCompact
            onPress={openForgotPassword}
            style={styles.forgotPassword}
          />
          <Button
            label={isServerUnreachable ? t('common.retry') : t('auth.signIn')}
            trailingIcon={isServerUnreachable ? 'refresh' : 'arrow-forward'}
            isLoading={submission.isRunning}
            onPress={submission.runTask}
          />
        </Column>
      </Column>
      <LanguageSwitch />
    </Screen>
  );
}
