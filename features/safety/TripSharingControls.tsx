import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SHARE_GRACE_PERIOD_MS } from '@/domain/safety/shareLink';
import { useStyles } from '@/features/safety/floatingButton.styles';
import type { TripSharingModel } from '@/types/safety';

export function TripSharingControls({
  isShared,
  isDialogOpen,
  isCreating,
  isRevoking,
  onShare,
  onRevoke,
  onDialogChange,
}: TripSharingModel): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon={isShared ? 'radio-outline' : 'share-social-outline'}
        label={t(isShared ? 'safety.share.active' : 'safety.share.open')}
        isLoading={isCreating}
        onPress={isShared ? () => onDialogChange(true) : onShare}
        style={[styles.button, layoutStyles.shrink]}
      />
      <Dialog
        isVisible={isDialogOpen}
        icon="share-social"
        title={t('safety.share.title')}
        message={t('safety.share.message', { durationS: SHARE_GRACE_PERIOD_MS / 1000 })}
        footer={
          <Button
            variant="dangerOutline"
            label={t('safety.share.stop')}
            isLoading={isRevoking}
            onPress={onRevoke}
          />
        }
        confirmAction={{ label: t('safety.share.again'), isLoading: isCreating, onPress: onShare }}
        onClose={() => onDialogChange(false)}
      />
    </>
  );
}
