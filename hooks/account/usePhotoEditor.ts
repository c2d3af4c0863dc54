import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

interface PhotoEditorModel {
  isVisible: boolean;
  isSaving: boolean;
  onOpen: () => void;
  onClose: () => void;
  onChoose: () => void;
  onRemove: () => void;
}

export function usePhotoEditor(): PhotoEditorModel {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const setDriverPhoto = useCommand('setDriverPhoto');
  const [isVisible, setIsVisible] = useState(false);

  async function savePhoto(jpegBase64: string | null): Promise<void> {
    if ((await setDriverPhoto.run({ jpegBase64 })).error) return;
    setIsVisible(false);
    showToast('success', t(jpegBase64 ? 'account.photoSaved' : 'account.photoRemoved'));
  }

  async function choosePhoto(): Promise<void> {
    const jpegBase64 = await photoPicker
      .pickPhoto()
      .catch(() => showToast('error', t('account.photoFailed')));
    if (jpegBase64) await savePhoto(jpegBase64);
  }

  return {
    isVisible,
    isSaving: setDriverPhoto.isPending,
    onOpen: () => setIsVisible(true),
    onClose: () => setIsVisible(false),
    onChoose: () => void choosePhoto(),
    onRemove: () => void savePhoto(null),
  };
}
