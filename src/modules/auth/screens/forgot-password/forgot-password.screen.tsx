import { forgotPasswordInputSchema } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { useAuthRepository } from '../../auth.repository';
import { UsernameField } from '../../components/credential-fields.component';
import { PasswordFormLayout } from '../../components/password-form-layout.component';
import { useRequiredMessages } from '../../use-required-messages';

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const authRepository = useAuthRepository();
  const form = useValidatedForm(forgotPasswordInputSchema, route.params, useRequiredMessages());
  const submission = useAsyncTask(
    form.handleSubmit(async ({ username }) => {
      await authRepository.requestResetCode(username);
      navigation.navigate('ResetPassword', { username });
    }),
  );

  return (
    <PasswordFormLayout
      title={t('auth.forgotTitle')}
      icon="key-outline"
      message={t('auth.forgotMessage')}
      submitLabel={t('auth.sendCode')}
      submission={submission}
    >
      <UsernameField
        control={form.control}
        name="username"
        returnKeyType="send"
        onSubmitEditing={() => submission.runTask()}
      />
    </PasswordFormLayout>
  );
}
