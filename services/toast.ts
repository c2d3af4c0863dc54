import Toast from 'react-native-toast-message';

import type { ApiError } from '@/domain/api/errors';
import { i18n } from '@/locales';
import { translateError } from '@/locales/translateError';

export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message });
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: ApiError): void {
  showToast('error', translateError(i18n.t, error));
}
