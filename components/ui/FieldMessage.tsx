import type { ReactElement } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  error?: string;
  hint?: string;
  align?: 'left' | 'center';
}

/** The line under an input: `error` when set, otherwise `hint`. */
export function FieldMessage({ error, hint, align }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);

  if (error) {
    return (
      <Text role="alert" variant="small" tone="danger" align={align}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="small" tone="muted" align={align}>
      {hint}
    </Text>
  ) : null;
}
