import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { formatRupeesInput, parseRupees } from '@/domain/money/rupees';
import type { FareRule } from '@/domain/money/types';
import { FARE_BOUNDS, mapFareFields, type FareField } from '@/domain/operator/fareRules';
import { createRupeesTextSchema } from '@/domain/operator/inputSchemas';
import { useCommand } from '@/hooks/useCommand';
import { useEditor } from '@/hooks/useEditor';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';
import type { ActionDialogModel } from '@/types/operator';

type FareValues = Record<FareField, string>;

interface FareEditor {
  /** The typed rule. A field that is not an amount keeps its stored value. */
  rule: FareRule;
  editor: EditorModel<FareValues>;
  confirmation: ActionDialogModel<FareValues>;
}

export function useFareEditor(storedRule: FareRule): FareEditor {
  const { t } = useTranslation();
  const setFareRule = useCommand('setFareRule');
  const [isVisible, setIsVisible] = useState(false);
  const schema = object(
    mapFareFields((field) =>
      createRupeesTextSchema(FARE_BOUNDS[field], t('operator.amountRange', FARE_BOUNDS[field])),
    ),
  );
  const form = useForm({
    resolver: yupResolver(schema),
    mode: 'onTouched',
    defaultValues: mapFareFields((field) => formatRupeesInput(storedRule[field])),
  });
  const values = useWatch({ control: form.control });
  const rule = {
    ...storedRule,
    ...mapFareFields((field) => parseRupees(values[field] ?? '') ?? storedRule[field]),
  };

  const { discard, ...model } = useEditor(form, async () => {
    const { error } = await setFareRule.run(rule, { handledCodes: 'all' });
    if (error) return error;
    setIsVisible(false);
    showToast('success', t('operatorFares.saved'));
    return undefined;
  });
  const openConfirmation = (): void => void form.handleSubmit(() => setIsVisible(true))();

  return {
    rule,
    editor: { form, discard, isSubmitting: false, submitError: undefined, onSubmit: openConfirmation },
    confirmation: { ...model, isVisible, onOpen: openConfirmation, onClose: () => setIsVisible(false) },
  };
}
