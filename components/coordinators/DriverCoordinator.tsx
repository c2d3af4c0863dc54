import type { ReactElement } from 'react';

import type { Offer } from '@/domain/ride/offer';
import { OfferCard } from '@/features/offer/OfferCard';
import { usePendingOffer } from '@/hooks/driver/useDriverState';
import { useKeepAwakeWhileTracking } from '@/hooks/driver/useKeepAwakeWhileTracking';
import { useOfferResponse } from '@/hooks/driver/useOfferResponse';

/** Keeps an online driver's screen awake and shows offers. It must follow the DialogHost to cover dialogs. */
export function DriverCoordinator(): ReactElement | null {
  useKeepAwakeWhileTracking();
  const offer = usePendingOffer();
  return offer && <PendingOffer key={offer.id} offer={offer} />;
}

function PendingOffer({ offer }: { offer: Offer }): ReactElement {
  return <OfferCard offer={offer} {...useOfferResponse(offer)} />;
}
