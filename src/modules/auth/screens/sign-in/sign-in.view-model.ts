import { loginInputSchema, type LoginInput } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import { getErrorCode } from '../../../../core/api-error';
import type { SessionEndReason } from '../../../../core/session-manager';
import { useSessionManager, useSessionState } from '../../../../core/session.context';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { useAuthRepository } from '../../auth.repository';
import { useRequiredMessages } from '../../use-required-messages';

interface SignInViewModel {
  control: Control<LoginInput>;
  submission: AsyncTask;
  isServerUnreachable: boolean;
  /** Why the previous session ended, until the user tries to sign in again. */
  sessionEndReason: SessionEndReason | null;
  focusPassword: () => void;
  openForgotPassword: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const navigation = useNavigation();
  const authRepository = useAuthRepository();
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const form = useValidatedForm(
    loginInputSchema,
    { username: '', password: '' },
    useRequiredMessages(),
  );

  async function signIn({ username, password }: LoginInput): Promise<void> {
    try {
      await sessionManager.startSession(await authRepository.signIn({ username, password }));
    } catch (error) {
      if (getErrorCode(error) !== 'password_change_required') throw error;
      navigation.navigate('ChangePassword', { username, currentPassword: password });
    }
  }

  const submission = useAsyncTask(form.handleSubmit(signIn));
  const { isSubmitted } = form.formState;
  return {
    control: form.control,
    submission,
    isServerUnreachable: getErrorCode(submission.error) === 'network_unreachable',
    sessionEndReason:
      sessionState.status === 'signedOut' && !isSubmitted ? sessionState.endReason : null,
    focusPassword: () => form.setFocus('password'),
    openForgotPassword: () =>
      navigation.navigate('ForgotPassword', { username: form.getValues('username') }),
  };
}
