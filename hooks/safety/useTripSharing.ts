import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ride } from '@/domain/ride/ride';
import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';
import { safetyApi } from '@/store/api/safetyApi';
import type { TripSharingModel } from '@/types/safety';

export function useTripSharing({ id: rideId, riderId }: Ride): TripSharingModel {
  const { t } = useTranslation();
  const { system } = useServices();
  const creation = useCommand('createShareLink');
  const revocation = useCommand('revokeShareLink');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const links = safetyApi.useWatchShareLinksQuery(riderId).data?.value ?? [];

  async function shareLink(): Promise<void> {
    const { result } = await creation.run({ rideId });
    if (!result) return;
    setIsDialogOpen(false);
    await system
      .shareText(t('safety.share.text', { url: result.url }))
      .catch(() => showToast('error', t('safety.share.failed')));
  }

  async function revokeLink(): Promise<void> {
    if ((await revocation.run({ rideId })).error) return;
    setIsDialogOpen(false);
    showToast('success', t('safety.share.stopped'));
  }

  return {
    isShared: links.some(({ id }) => id === rideId),
    isDialogOpen,
    isCreating: creation.isPending,
    isRevoking: revocation.isPending,
    onShare: () => void shareLink(),
    onRevoke: () => void revokeLink(),
    onDialogChange: setIsDialogOpen,
  };
}
