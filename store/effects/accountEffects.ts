import { i18n } from '@/locales';
import { showToast } from '@/services/toast';
import { selectUser } from '@/store/selectors/session';
import type { StartListening } from '@/store/types';

export function startAccountEffects(startListening: StartListening): void {
  // Only data deletion removes a users document. Signing out clears what the device has stored.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUser(state) === null && Boolean(selectUser(previousState)),
    async effect(_action, { extra }) {
      await extra.backend.signOut();
      showToast('info', i18n.t('account.accountDeleted'));
    },
  });
}
