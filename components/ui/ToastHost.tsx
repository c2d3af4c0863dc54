import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { sizes } from '@/constants/theme';

import { ToastCard } from './ToastCard';

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} tone="success" icon="checkmark-circle" />,
  error: (params) => <ToastCard {...params} tone="danger" icon="alert-circle" />,
  info: (params) => <ToastCard {...params} tone="info" icon="information-circle" />,
};

/** Displays the messages of `showToast` under the header, clear of Back and SOS. Mount it last at the root. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + sizes.header} />;
}
