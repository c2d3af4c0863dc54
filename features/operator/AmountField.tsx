import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { formatRupeesInput } from '@/domain/money/rupees';

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  maxAmount: number;
  onFill: (amountText: string) => void;
}

export function AmountField<Values extends FieldValues>({
  maxAmount,
  onFill,
  ...fieldProps
}: AmountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <FormField
      {...fieldProps}
      prefix="₹"
      inputMode="decimal"
      trailing={
        <Button
          variant="text"
          size="small"
          label={t('operator.fullAmount', { maxAmount })}
          onPress={() => onFill(formatRupeesInput(maxAmount))}
        />
      }
    />
  );
}
