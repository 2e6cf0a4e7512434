import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '../limits';
import { createRequiredTextSchema } from './primitives';
import { userSchema } from './user';

const MAX_REFRESH_TOKEN_LENGTH = 200;

export const usernameSchema = createRequiredTextSchema(MAX_NAME_LENGTH).toLowerCase();

// Keyboards differ in whether they emit composed or decomposed Vietnamese letters.
const passwordSchema = z.string().normalize('NFC').max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = passwordSchema.min(1);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

const resetCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .length(RESET_CODE_LENGTH);

export const loginInputSchema = z.object({
  username: usernameSchema,
  password: currentPasswordSchema,
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const changePasswordInputSchema = z.object({
  username: usernameSchema,
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordInputSchema>;

export const refreshTokenInputSchema = z.object({
  refreshToken: z.string().min(1).max(MAX_REFRESH_TOKEN_LENGTH),
});

export const forgotPasswordInputSchema = z.object({ username: usernameSchema });

export const resetPasswordInputSchema = z.object({
  username: usernameSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetPasswordInput = z.infer<typeof resetPasswordInputSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
