import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useStyles } from '@/features/safety/floatingButton.styles';

export function SosButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Button
      variant="dangerOutline"
      size="small"
      icon="shield"
      label={t('safety.sos.title')}
      accessibilityLabel={t('safety.sos.openLabel')}
      onPress={onPress}
      style={styles.button}
    />
  );
}
