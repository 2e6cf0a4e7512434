import { changePasswordInputSchema } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { useSessionManager } from '../../../../core/session.context';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { useAuthRepository } from '../../auth.repository';
import { PasswordField } from '../../components/credential-fields.component';
import { PasswordFormLayout } from '../../components/password-form-layout.component';
import { useRequiredMessages } from '../../use-required-messages';

export function ChangePasswordScreen({ route }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const authRepository = useAuthRepository();
  const sessionManager = useSessionManager();
  const schema = changePasswordInputSchema.refine(
    input => input.newPassword !== input.currentPassword,
    {
      path: ['newPassword'],
      message: t('auth.passwordUnchanged'),
    },
  );
  const form = useValidatedForm(
    schema,
    { ...route.params, newPassword: '' },
    useRequiredMessages(),
  );
  const submission = useAsyncTask(
    form.handleSubmit(async input =>
      sessionManager.startSession(await authRepository.changePassword(input)),
    ),
  );

  return (
    <PasswordFormLayout
      title={t('auth.changeTitle')}
      icon="shield-checkmark-outline"
      message={t('auth.changeMessage')}
      submitLabel={t('auth.savePassword')}
      submission={submission}
    >
      <PasswordField
        control={form.control}
        name="newPassword"
        isNew
        onSubmitEditing={() => submission.runTask()}
      />
    </PasswordFormLayout>
  );
}
