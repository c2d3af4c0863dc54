import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LANGUAGES, type Language } from '@/domain/account/user';
import { LANGUAGE_NAMES } from '@/locales/messages';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageChoiceProps {
  language: Language;
  onChoose: (language: Language) => void;
}

/** Shows every language at once, so that a user who cannot read the current one has no menu to find. */
export function LanguageChoice({ language, onChoose }: LanguageChoiceProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChoiceGroup
      isLabelHidden
      label={t('account.language')}
      layout="segments"
      options={OPTIONS}
      value={language}
      onChange={onChoose}
    />
  );
}
