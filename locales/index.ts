import { createInstance, type TFunction } from 'i18next';

import { formatRupees } from '@/domain/money/rupees';
import * as en from '@/locales/en';
import { formatDistance, formatDuration } from '@/locales/formatters';

type FormatName = 'rupees' | 'distance' | 'duration';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: Record<FormatName, number>;
  }
}

/** Formats that a message can name, as in `{{amount, rupees}}`. */
const FORMATTERS: Record<FormatName, (t: TFunction, value: number) => string> = {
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
