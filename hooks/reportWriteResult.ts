import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiError } from '@/domain/api/errors';
import { showErrorToast } from '@/services/toast';
import { getApiError } from '@/store/api/baseApi';

/** Shows a toast for a failed mutation. Returns whether it succeeded. */
export function reportWriteResult({ error }: { error?: ApiError | SerializedError }): boolean {
  if (error) showErrorToast(getApiError(error));
  return !error;
}
