import { REMEMBER_REHYDRATED } from 'redux-remember';

import type { Language } from '@/domain/account/user';
import { i18n } from '@/locales';
import { getSystemLanguage } from '@/services/device/systemLanguage';
import { selectUser } from '@/store/selectors/session';
import { selectLanguage, systemLanguageRead } from '@/store/slices/deviceSlice';
import { foregroundChanged, selectIsConnected, selectIsForeground } from '@/store/slices/sessionSlice';
import type { RootState, StartListening } from '@/store/types';

/** Does not depend on `users.language`, or two phones on one account would overwrite each other forever. */
function selectLanguageToSave(state: RootState): Language | null {
  const canSave = selectUser(state) && selectIsConnected(state) && selectIsForeground(state);
  return canSave ? selectLanguage(state) : null;
}

export function startLanguageEffects(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectLanguage(state) !== i18n.language,
    effect: (_action, listener) => void i18n.changeLanguage(selectLanguage(listener.getState())),
  });

  // Android changes the system's language without restarting the app.
  startListening({
    predicate: (action) => action.type === REMEMBER_REHYDRATED || foregroundChanged.match(action),
    effect: (_action, { dispatch }) => void dispatch(systemLanguageRead(getSystemLanguage())),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectLanguageToSave(state) !== selectLanguageToSave(previousState),
    effect(_action, listener) {
      const user = selectUser(listener.getState());
      const language = selectLanguageToSave(listener.getState());
      // After a change, `user` may not reflect the write of the previous change yet.
      const hasChanged = language !== selectLanguage(listener.getOriginalState());
      if (!user || !language || (language === user.language && !hasChanged)) return;
      // A failed write is repeated at the next reconnect, launch or return to the foreground.
      listener.extra.backend.updateUser(user.id, { language }).catch(() => undefined);
    },
  });
}
