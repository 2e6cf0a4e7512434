import {
  sessionSchema,
  type ChangePasswordInput,
  type LoginInput,
  type ResetPasswordInput,
  type Session,
} from '@kilopost/domain';
import { useDeviceServices } from '../../core/device-services.context';
import { createHttpClient, emptyResponseSchema } from '../../core/http-client';

interface AuthRepository {
  signIn: (body: LoginInput) => Promise<Session>;
  changePassword: (body: ChangePasswordInput) => Promise<Session>;
  requestResetCode: (username: string) => Promise<unknown>;
  resetPassword: (body: ResetPasswordInput) => Promise<unknown>;
}

export function useAuthRepository(): AuthRepository {
  const { sendRequest } = createHttpClient(useDeviceServices());
  return {
    signIn: body =>
      sendRequest({ method: 'POST', path: '/auth/login', body, schema: sessionSchema }),
    changePassword: body =>
      sendRequest({ method: 'POST', path: '/auth/change-password', body, schema: sessionSchema }),
    requestResetCode: username =>
      sendRequest({
        method: 'POST',
        path: '/auth/forgot-password',
        body: { username },
        schema: emptyResponseSchema,
      }),
    resetPassword: body =>
      sendRequest({
        method: 'POST',
        path: '/auth/reset-password',
        body,
        schema: emptyResponseSchema,
      }),
  };
}
