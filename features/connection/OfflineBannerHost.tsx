import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MIN_BANNER_HEIGHT, useStyles } from '@/features/connection/OfflineBannerHost.styles';

interface OfflineBannerHostProps {
  /** The banner is hidden while this is undefined. */
  message: string | undefined;
  children: ReactNode;
}

/**
 * Shows a banner under the status bar and adds its height to the top inset of `children`. They keep their
 * frame, which KeyboardAvoidingView assumes to start at the top of the window.
 */
export function OfflineBannerHost({ message, children }: OfflineBannerHostProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(MIN_BANNER_HEIGHT);
  const top = insets.top + (message ? bannerHeight : 0);
  const contentInsets = useMemo(() => ({ ...insets, top }), [insets, top]);
  useAnnouncement(message);

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {message ? (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top }]} testID="offline-banner">
          <View style={styles.row} onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
            <Icon name="cloud-offline" size={16} tone="warning" />
            <Text variant="label" tone="warning" maxFontSizeMultiplier={1.3} style={styles.message}>
              {message}
            </Text>
          </View>
        </View>
      ) : null}
    </>
  );
}
