import { useTranslation } from 'react-i18next';

/** What each credential field says when it is left empty. */
export function useRequiredMessages(): Record<
  'username' | 'password' | 'newPassword' | 'code',
  string
> {
  const { t } = useTranslation();
  return t('auth.required', { returnObjects: true });
}
