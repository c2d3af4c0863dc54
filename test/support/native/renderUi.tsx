import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { DialogHost } from '@/components/ui/DialogHost';
import { MapProvider } from '@/components/ui/map';
import { i18n } from '@/locales';
import { nativeMapComponents } from '@/services/device/map';

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <MapProvider components={nativeMapComponents}>
        <DialogHost>{children}</DialogHost>
      </MapProvider>
    </I18nextProvider>
  );
}

export function renderUi(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
