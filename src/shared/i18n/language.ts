import { createInstance, type i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../core/device-services.context';
import type { KeyValueStorage } from '../../core/services/storage';
import { showToast } from '../components/toast.component';
import { resources, type LanguageCode } from './resources';

const LANGUAGE_STORAGE_KEY = 'language';

export function createI18n(deviceLanguageCode: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: deviceLanguageCode in resources ? deviceLanguageCode : 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Applies the language that the user picked, if any. The phone's language stays when storage is unreadable. */
export async function restoreLanguage(i18n: I18n, storage: KeyValueStorage): Promise<void> {
  const languageCode = await storage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
  if (languageCode !== null) await i18n.changeLanguage(languageCode);
}

export function useLanguageSelection(): (languageCode: LanguageCode) => Promise<void> {
  const { i18n } = useTranslation();
  const { keyValueStorage } = useDeviceServices();

  return async function selectLanguage(languageCode) {
    await i18n.changeLanguage(languageCode);
    await keyValueStorage
      .setItem(LANGUAGE_STORAGE_KEY, languageCode)
      .catch(() => showToast(i18n.t('errors.storage_write_failed'), 'error'));
  };
}
