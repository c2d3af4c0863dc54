import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/components/ui/tones';
import { DELETION_GRACE_DAYS } from '@/domain/account/deletion';
import type { Role } from '@/domain/account/user';
import { useStyles } from '@/features/account/account.styles';

function TermRow({
  icon,
  tone,
  title,
  text,
}: {
  icon: IconName;
  tone: StatusTone;
  title: string;
  text: string;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.factRow}>
      <IconTile icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" tone="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function DeletionTerms({ role, isPending }: { role: Role; isPending: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <TermRow
        icon="trash-outline"
        tone="danger"
        title={t('deletion.removedTitle')}
        text={t(`deletion.removed.${role}`)}
      />
      <Divider />
      <TermRow
        icon="receipt-outline"
        tone="neutral"
        title={t('deletion.keptTitle')}
        text={t('deletion.kept')}
      />
      {!isPending && (
        <>
          <Divider />
          <TermRow
            icon="time-outline"
            tone="info"
            title={t('deletion.timingTitle', { graceDays: DELETION_GRACE_DAYS })}
            text={t('deletion.timing')}
          />
        </>
      )}
    </Card>
  );
}
