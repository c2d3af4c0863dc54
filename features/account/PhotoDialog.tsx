import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useStyles } from '@/features/account/account.styles';

interface PhotoDialogProps {
  name: string;
  photoUri: string | null;
  isVisible: boolean;
  isSaving: boolean;
  onChoose: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoDialog({
  name,
  photoUri,
  isVisible,
  isSaving,
  onChoose,
  onRemove,
  onClose,
}: PhotoDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title={t('account.photo')}
      message={t('account.photoHint')}
      confirmAction={{ label: t('account.choosePhoto'), onPress: onChoose, isLoading: isSaving }}
    >
      <View style={styles.photo}>
        <Avatar name={name} photoUri={photoUri} size={128} />
      </View>
      {photoUri ? (
        <Button variant="text" label={t('account.removePhoto')} onPress={onRemove} isDisabled={isSaving} />
      ) : null}
    </Dialog>
  );
}
