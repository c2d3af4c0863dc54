import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { SubmitModel } from '@/types/form';

/** A form's main button under the reason for its last failure, for the `footer` of a Screen. */
export function SubmitFooter({
  label,
  onSubmit,
  isSubmitting,
  submitError,
}: SubmitModel & { label: string }): ReactElement {
  return (
    <>
      {submitError ? <Banner tone="danger" message={submitError} /> : null}
      <Button label={label} onPress={onSubmit} isLoading={isSubmitting} />
    </>
  );
}
