import type { Language } from '@/domain/account/user';
import * as en from '@/locales/en';
import type { operatorErrors } from '@/locales/en/operatorErrors';
import * as hi from '@/locales/hi';
import * as kn from '@/locales/kn';

export type EnglishMessages = typeof en;

/** Operator-only text has no translation, and falls back to English. */
type UserMessages = Omit<EnglishMessages, `operator${string}` | 'errors'> & {
  errors: Omit<EnglishMessages['errors'], keyof typeof operatorErrors>;
};

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

export const MESSAGES: Record<Language, Translation<UserMessages>> = { en, hi, kn };

/** Each name is in its own script, so that it is readable whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', kn: 'ಕನ್ನಡ' };
