import type { ReactElement } from 'react';

import { MapScreen } from '@/components/ui/MapScreen';
import { BookButton } from '@/features/booking/BookButton';
import { FareHeader } from '@/features/booking/FareHeader';
import { FareOptions } from '@/features/booking/FareOptions';
import { PaymentSelector } from '@/features/booking/PaymentSelector';
import { RouteMap } from '@/features/booking/RouteMap';
import { StopsBar } from '@/features/booking/StopsBar';
import { TopUpPrompt } from '@/features/booking/TopUpPrompt';
import { useDraftStops, type DraftStops } from '@/hooks/booking/useDraftStops';
import { useFareSelect } from '@/hooks/booking/useFareSelect';

/** On a short screen, a notice takes its space from the map instead of from the vehicle cards. */
const SHEET_HEIGHT_RATIO_WITH_NOTICE = 0.86;

export function FareSelectScreen(): ReactElement | null {
  const stops = useDraftStops();
  return stops && <FareSelect stops={stops} />;
}

function FareSelect({ stops }: { stops: DraftStops }): ReactElement {
  const booking = useFareSelect(stops);
  const hasNotice = Boolean(booking.blocker ?? booking.refusal) || booking.carriedCancelFee > 0;

  return (
    <MapScreen
      testID="fare-select"
      maxSheetHeightRatio={hasNotice ? SHEET_HEIGHT_RATIO_WITH_NOTICE : undefined}
      onBack={booking.goBack}
      map={<RouteMap pickup={stops.pickupPoint} drop={stops.drop} />}
      topLeft={
        <StopsBar pickupLabel={booking.pickupLabel} dropLabel={stops.drop.label} onEdit={booking.editStop} />
      }
      header={
        <FareHeader
          route={booking.fares.estimate}
          pickupNote={booking.pickupNote}
          onChangePickupNote={booking.changePickupNote}
        />
      }
      footer={
        <>
          <PaymentSelector
            payment={booking.payment}
            walletBalance={booking.walletBalance}
            onChoose={booking.choosePaymentMethod}
          />
          <BookButton
            option={booking.selectedOption}
            carriedCancelFee={booking.carriedCancelFee}
            blocker={booking.blocker}
            refusal={booking.refusal}
            isDisabled={!booking.canBook}
            isLoading={booking.isBooking}
            onPress={booking.submitBooking}
          />
        </>
      }
    >
      <FareOptions
        fares={booking.fares}
        selectedType={booking.selectedOption?.vehicleType}
        onChoose={booking.chooseVehicleType}
        onChangeDrop={() => booking.editStop('drop')}
      />
      {booking.openTopUp && !booking.blocker && <TopUpPrompt onTopUp={booking.openTopUp} />}
    </MapScreen>
  );
}
