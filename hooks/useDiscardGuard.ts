import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DiscardModel } from '@/types/form';

interface DiscardGuard {
  discard: DiscardModel;
  /** Goes back without asking. */
  closeAfterSave: () => void;
}

/** Asks before a screen with unsaved changes closes. Render `discard` with DiscardDialog. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    closeAfterSave: () => setIsSaved(true),
    discard: {
      isVisible: blockedAction !== undefined,
      onClose: () => setBlockedAction(undefined),
      onConfirm() {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
