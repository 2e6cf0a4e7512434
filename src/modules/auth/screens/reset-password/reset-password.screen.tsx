import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { Button } from '../../../../shared/components/button.component';
import { TextField } from '../../../../shared/components/form/text-field.component';
import { Notice } from '../../../../shared/components/notice.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { PasswordField } from '../../components/credential-fields.component';
import { PasswordFormLayout } from '../../components/password-form-layout.component';
import { useResetPasswordViewModel } from './reset-password.view-model';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { username } = route.params;
  const { t } = useTranslation();
  const { control, submission, codeRequest } = useResetPasswordViewModel(username);

  return (
    <PasswordFormLayout
      title={t('auth.resetTitle')}
      icon="mail-outline"
      message={t('auth.resetMessage', { username })}
      submitLabel={t('auth.savePassword')}
      submission={submission}
    >
      <TextField
        control={control}
        name="code"
        label={t('auth.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="newPassword"
        isNew
        onSubmitEditing={() => submission.runTask()}
      />
      <Notice tone="neutral" message={t('auth.noCodeMessage')} />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('auth.sendNewCode')}
        variant="text"
        isCompact
        isLoading={codeRequest.isRunning}
        onPress={codeRequest.runTask}
      />
    </PasswordFormLayout>
  );
}
