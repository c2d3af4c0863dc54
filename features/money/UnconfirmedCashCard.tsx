import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { CashAnswer, LedgerEntry } from '@/domain/money/ledger';
import { CashAnswerDialog } from '@/features/money/CashAnswerDialog';
import { formatDateTime } from '@/locales/formatDate';

const ANSWER_KINDS = ['notPaid', 'collected'] as const;

interface UnconfirmedCashCardProps {
  entries: readonly LedgerEntry[];
  /** The answer that the dialog asks the driver to confirm. */
  answer: CashAnswer | null;
  isSubmitting: boolean;
  onAnswerChange: (answer: CashAnswer | null) => void;
  onAnswerSubmit: () => void;
}

/** Asks about the newest entry. Without entries it renders only the dialog. */
export function UnconfirmedCashCard({
  entries,
  answer,
  isSubmitting,
  onAnswerChange,
  onAnswerSubmit,
}: UnconfirmedCashCardProps): ReactElement {
  const { t } = useTranslation();
  const [entry] = entries;

  return (
    <>
      {entry?.trip && (
        <Card tone="warning" testID="unconfirmed-cash">
          <View>
            <Text variant="subheading">
              {t('earnings.unconfirmed.title', { amount: entry.trip.amountDue })}
            </Text>
            <Text variant="small" numberOfLines={2}>
              {t('earnings.route', { ...entry.trip })}
            </Text>
            <Text variant="small" tone="muted">
              {formatDateTime(t, entry.createdAt)}
            </Text>
          </View>
          <View style={layoutStyles.wrapRow}>
            {ANSWER_KINDS.map((kind) => (
              <Button
                key={kind}
                variant="outline"
                size="small"
                label={t(`earnings.unconfirmed.${kind}.action`)}
                onPress={() => onAnswerChange({ kind, entry })}
                style={layoutStyles.grow}
              />
            ))}
          </View>
          {entries.length > 1 && (
            <Text variant="captionStrong" tone="warning">
              {t('earnings.unconfirmed.more', { count: entries.length - 1 })}
            </Text>
          )}
        </Card>
      )}
      {answer && (
        <CashAnswerDialog
          kind={answer.kind}
          amount={answer.entry.trip?.amountDue ?? 0}
          isSubmitting={isSubmitting}
          onConfirm={onAnswerSubmit}
          onClose={() => onAnswerChange(null)}
        />
      )}
    </>
  );
}
