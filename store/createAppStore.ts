import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';

import type { AppServices } from '@/services/appServices';
import { baseApi } from '@/store/api/baseApi';
import { startAccountEffects } from '@/store/effects/accountEffects';
import { startBookingEffects } from '@/store/effects/bookingEffects';
import { startChatEffects } from '@/store/effects/chatEffects';
import { startConnectionEffects } from '@/store/effects/connectionEffects';
import { startDriverEffects } from '@/store/effects/driverEffects';
import { startHistoryEffects } from '@/store/effects/historyEffects';
import { startLanguageEffects } from '@/store/effects/languageEffects';
import { startNotificationEffects } from '@/store/effects/notificationEffects';
import { startOutboxEffects } from '@/store/effects/outboxEffects';
import { startPaymentEffects } from '@/store/effects/paymentEffects';
import { startSafetyEffects } from '@/store/effects/safetyEffects';
import { startSessionEffects } from '@/store/effects/sessionEffects';
import { startTrackingEffects } from '@/store/effects/trackingEffects';
import { createPersistenceEnhancer } from '@/store/persistence';
import { rootReducer } from '@/store/rootReducer';
import type { AppDispatch, RootState } from '@/store/types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
  });
  // Started first, so that other effects translate into the language of the current state.
  startLanguageEffects(startListening);
  startConnectionEffects(startListening);
  startSessionEffects(startListening);
  startAccountEffects(startListening);
  startBookingEffects(startListening);
  startChatEffects(startListening);
  startDriverEffects(startListening);
  startHistoryEffects(startListening);
  startNotificationEffects(startListening);
  startOutboxEffects(startListening);
  startPaymentEffects(startListening);
  startTrackingEffects(startListening);
  startSafetyEffects(startListening);

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } })
        .prepend(middleware)
        .concat(baseApi.middleware),
    // Placed first, so that its rehydration action passes through the middleware.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers().prepend(createPersistenceEnhancer()),
  });
}
