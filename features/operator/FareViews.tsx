import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Section } from '@/components/ui/Section';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { formatRupees } from '@/domain/money/rupees';
import type { FareRule } from '@/domain/money/types';
import {
  exceedsCancelFeeGuideline,
  FARE_FIELDS,
  isLargeFareChange,
  listChangedFareFields,
  previewFares,
  type FareField,
} from '@/domain/operator/fareRules';
import type { FareRuleRecord } from '@/domain/operator/records';
import { useStyles } from '@/features/operator/operator.styles';

interface FareChangeProps {
  previousRule: FareRule;
  rule: FareRule;
}

export function FareRuleCard({
  rule,
  isDefault,
  onPress,
}: FareRuleRecord & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} testID={`fare-rule-${rule.vehicleType}`}>
      <View style={layoutStyles.row}>
        <VehicleArtwork vehicleType={rule.vehicleType} width={54} />
        <Text variant="subheading" style={layoutStyles.fill}>
          {t(`common.vehicleTypes.${rule.vehicleType}`)}
        </Text>
        <View>{isDefault && <StatusBadge tone="warning" label={t('operatorFares.default')} />}</View>
        <Icon name="create-outline" tone="accent" />
      </View>
      {FARE_FIELDS.map((field) => (
        <DetailRow key={field} label={t(`operatorFares.fields.${field}`)} value={formatRupees(rule[field])} />
      ))}
    </Card>
  );
}

export function FareFields({ control }: { control: Control<Record<FareField, string>> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.fieldGrid}>
      {FARE_FIELDS.map((field) => (
        <View key={field} style={styles.field}>
          <FormField
            control={control}
            name={field}
            label={t(`operatorFares.fields.${field}`)}
            prefix="₹"
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}

function ChangeRow({
  label,
  previous,
  next,
}: {
  label: string;
  previous: number;
  next: number;
}): ReactElement {
  const { t } = useTranslation();
  if (previous === next) return <DetailRow label={label} value={formatRupees(next)} />;
  return <DetailRow label={label} value={t('operatorFares.change', { previous, next })} valueTone="accent" />;
}

export function FarePreviewCard({ previousRule, rule }: FareChangeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('operatorFares.preview')}>
      <Card testID="fare-preview">
        {previewFares(previousRule, rule).map(({ distanceM, durationS, previousFare, fare }) => (
          <ChangeRow
            key={distanceM}
            label={t('operatorFares.trip', { distanceM, durationS })}
            previous={previousFare}
            next={fare}
          />
        ))}
      </Card>
    </Section>
  );
}

export function FareChanges({ previousRule, rule }: FareChangeProps): ReactElement {
  const { t } = useTranslation();
  const largeChange = previewFares(previousRule, rule).find(isLargeFareChange);

  return (
    <>
      {listChangedFareFields(previousRule, rule).map((field) => (
        <ChangeRow
          key={field}
          label={t(`operatorFares.fields.${field}`)}
          previous={previousRule[field]}
          next={rule[field]}
        />
      ))}
      {largeChange && <Banner tone="warning" message={t('operatorFares.largeChange', { ...largeChange })} />}
      {exceedsCancelFeeGuideline(rule) && (
        <Banner tone="warning" message={t('operatorFares.cancelFeeGuideline')} />
      )}
    </>
  );
}
