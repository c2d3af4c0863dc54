import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { SosPhase } from '@/types/safety';

const PHASE_TONES = {
  sending: 'info',
  retrying: 'danger',
  refused: 'danger',
  active: 'success',
  ended: 'neutral',
} as const;

export function SosStatus({ phase, hasFailedSms }: { phase: SosPhase; hasFailedSms: boolean }): ReactElement {
  const { t } = useTranslation();
  if (phase === 'ready') return <Text>{t('safety.sos.callHint')}</Text>;
  return (
    <Banner
      tone={hasFailedSms ? 'warning' : PHASE_TONES[phase]}
      title={t(`safety.sos.${phase}Title`)}
      message={t(hasFailedSms ? 'safety.sos.unsentMessage' : `safety.sos.${phase}Message`)}
    />
  );
}
