import { createInstance, type TFunction } from 'i18next';

import { formatRupees } from '@/domain/money/rupees';
import * as en from '@/locales/en';
import { formatDistance, formatDuration } from '@/locales/formatters';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Formats that a message can name, as in `{{amount, rupees}}`. */
const FORMATTERS: Record<string, (t: TFunction, value: number) => string> = {
  rupees: (_t, paise) => formatRupees(paise),
  distance: formatDistance,
  duration: formatDuration,
};

/** Shared by the app and the server. The server never changes its language, and calls `getFixedT`. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: { ...en } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Messages are plain text. Code that puts one in HTML escapes the whole message.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(FORMATTERS)) {
  i18n.services.formatter?.add(name, (value: number, language) =>
    format(i18n.getFixedT(language ?? 'en'), value),
  );
}
