import type { ReactElement } from 'react';

import { LanguageChoice } from '@/features/account/LanguageChoice';
import { CodeForm } from '@/features/signIn/CodeForm';
import { PhoneForm } from '@/features/signIn/PhoneForm';
import { useCodeForm } from '@/hooks/signIn/useCodeForm';
import { useCodeRequest } from '@/hooks/signIn/useCodeRequest';
import { usePhoneForm } from '@/hooks/signIn/usePhoneForm';
import { useLanguage } from '@/hooks/useLanguage';

function PhoneScreen(): ReactElement {
  return <PhoneForm {...usePhoneForm()} languageChoice={<LanguageChoice {...useLanguage()} />} />;
}

function CodeScreen(codeRequest: { phone: string; sentAt: number }): ReactElement {
  return <CodeForm phone={codeRequest.phone} {...useCodeForm(codeRequest)} />;
}

export function SignInScreen(): ReactElement {
  const { codeRequest } = useCodeRequest();
  return codeRequest ? <CodeScreen {...codeRequest} /> : <PhoneScreen />;
}
