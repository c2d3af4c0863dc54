import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';

import type { Offer } from '@/domain/ride/offer';
import { i18n } from '@/locales';

export const OFFER_NOTIFICATION_ID = 'ride-offer';
const CHANNEL_ID = 'ride-offers';
/** app.config.ts bundles this file. */
const SOUND_FILE = 'offer.wav';
const VIBRATION_PATTERN_MS = [0, 600, 300, 600, 300, 600];

/** Sound, vibration and a notification for an offer, in the foreground and the background. */
export interface OfferAlertService {
  startAlert(offer: Offer): Promise<void>;
  stopAlert(): Promise<void>;
}

export const deviceOfferAlert: OfferAlertService = {
  async startAlert({ estFare, pickupDistanceM, pickupLocality, dropLocality }) {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('offer.channelName'),
      importance: Notifications.AndroidImportance.MAX,
      sound: SOUND_FILE,
      // The alarm stream stays audible while the ringer is silent.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: VIBRATION_PATTERN_MS,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: OFFER_NOTIFICATION_ID,
      content: {
        title: i18n.t('offer.alertTitle', { estFare }),
        body: i18n.t('offer.alertBody', { pickupDistanceM, pickupLocality, dropLocality }),
        sound: SOUND_FILE,
        priority: Notifications.AndroidNotificationPriority.MAX,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  async stopAlert() {
    Vibration.cancel();
    await Notifications.dismissNotificationAsync(OFFER_NOTIFICATION_ID);
  },
};
