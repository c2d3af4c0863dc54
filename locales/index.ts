// Hermes lacks Intl.PluralRules, without which i18next applies the English rule to every language.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { formatRegNumber } from '@/domain/account/vehicle';
import { formatRupees } from '@/domain/money/rupees';
import { formatDistance, formatDuration } from '@/locales/formatters';
import { MESSAGES, type EnglishMessages } from '@/locales/messages';

type FormatName = 'rupees' | 'distance' | 'duration';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
    interpolationFormatTypeMap: Record<FormatName, number> & { plate: string };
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
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([language, messages]) => [language, { translation: { ...messages } }]),
  ),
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
i18n.services.formatter?.add('plate', (regNumber?: string) => formatRegNumber(regNumber ?? ''));
