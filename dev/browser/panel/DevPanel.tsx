import type { ReactElement, ReactNode } from 'react';

import type { DevSmsMessage } from '@/dev/collections';
import { TEST_LOGINS } from '@/dev/seed/testLogins';
import { formatPhoneNumber } from '@/domain/account/phone';

interface Props {
  messages: DevSmsMessage[];
  onSignIn: (phone: string) => void;
}

function highlightCodes(text: string): ReactNode[] {
  return text
    .split(/((?<!\S)(?:\d{6}|\d{4})\b)/)
    .map((part, index) => (index % 2 === 1 ? <mark key={index}>{part}</mark> : part));
}

export function DevPanel({ messages, onSignIn }: Props): ReactElement {
  return (
    <aside id="dev-panel" aria-label="Development panel">
      <h2>Test logins</h2>
      <p>Choose one, or type any mobile number into the app to sign up.</p>
      {TEST_LOGINS.map(({ label, phone }) => (
        <button key={phone} onClick={() => onSignIn(phone)}>
          <strong>{label}</strong> {formatPhoneNumber(phone)}
        </button>
      ))}
      <label>
        <input id="wide-screen" type="checkbox" /> Wide screen, for the operator
      </label>

      <h2>SMS inbox</h2>
      <p>Sign-in codes and simulated riders’ OTPs arrive here.</p>
      <ul aria-live="polite">
        {messages.map(({ id, phone, text, sentAt }) => (
          <li key={id}>
            <small>
              To {formatPhoneNumber(phone)} at {new Date(sentAt).toLocaleTimeString()}
            </small>
            {highlightCodes(text)}
          </li>
        ))}
      </ul>
    </aside>
  );
}
