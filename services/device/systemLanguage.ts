import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/domain/account/user';

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getSystemLanguage(): Language {
  const [preferredLanguage = 'en'] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return preferredLanguage;
}
