import { MIN_PASSWORD_LENGTH } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/button.component';
import {
  TextField,
  type TextFieldProps,
} from '../../../shared/components/form/text-field.component';

type CredentialFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
>;

export function UsernameField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.username')}
      icon="person-outline"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={isNew ? t('auth.newPassword') : t('auth.password')}
      hint={isNew ? t('auth.newPasswordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          accessibilityLabel={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
