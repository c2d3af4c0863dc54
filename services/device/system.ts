import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

export type HapticKind = 'selection' | 'success' | 'error';

/** Hands work to the operating system or to another app. */
export interface SystemService {
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
}

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const deviceSystem: SystemService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
  playHaptic: (kind) => void HAPTIC_EFFECTS[kind](),
};
