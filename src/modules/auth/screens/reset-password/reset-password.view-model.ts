import { resetPasswordInputSchema, type ResetPasswordInput } from '@kilopost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../../../../core/session.context';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { useAuthRepository } from '../../auth.repository';
import { useRequiredMessages } from '../../use-required-messages';

interface ResetPasswordViewModel {
  control: Control<ResetPasswordInput>;
  submission: AsyncTask;
  codeRequest: AsyncTask;
}

export function useResetPasswordViewModel(username: string): ResetPasswordViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authRepository = useAuthRepository();
  const sessionManager = useSessionManager();
  const form = useValidatedForm(
    resetPasswordInputSchema,
    { username, code: '', newPassword: '' },
    useRequiredMessages(),
  );

  async function resetPassword(input: ResetPasswordInput): Promise<void> {
    await authRepository.resetPassword(input);
    showToast(t('auth.passwordChanged'));
    try {
      await sessionManager.startSession(
        await authRepository.signIn({ username, password: input.newPassword }),
      );
    } catch {
      // The code is used up, so this form cannot be retried. Sign-in can, and shows the cause.
      navigation.dispatch(StackActions.popToTop());
    }
  }

  async function requestNewCode(): Promise<void> {
    await authRepository.requestResetCode(username);
    showToast(t('auth.codeRequested'));
  }

  const submission = useAsyncTask(form.handleSubmit(resetPassword));
  const codeRequest = useAsyncTask(requestNewCode);
  return { control: form.control, submission, codeRequest };
}
