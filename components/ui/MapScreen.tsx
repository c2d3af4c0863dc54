import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { IconButton } from './IconButton';
import { MapEdgePaddingContext } from './map/MapEdgePaddingContext';
import { getEdgePadding } from './map/getEdgePadding';
import { Sheet } from './Sheet';
import { createThemedStyles } from './theme';
import { useScreenInsets } from './useScreenInsets';

interface MapScreenProps {
  /** A MapView. Its camera stays clear of the top controls and the sheet without further props. */
  map: ReactNode;
  /** Shows a floating back button at the top left. */
  onBack?: () => void;
  /** Floats in the top row, after the back button. */
  topLeft?: ReactNode;
  /** Floats at the top right: `floating` IconButtons. */
  topRight?: ReactNode;
  /** Pinned at the top of the sheet. */
  header?: ReactNode;
  /** The sheet's scrolling content. */
  children?: ReactNode;
  /** Pinned at the bottom of the sheet and above the keyboard. Holds the main button. */
  footer?: ReactNode;
  /** The sheet's maximum height as a fraction of the window height. */
  maxSheetHeightRatio?: number;
  testID?: string;
}

function getHeight({ nativeEvent }: LayoutChangeEvent): number {
  return Math.round(nativeEvent.layout.height);
}

/** The root of a screen with a full-screen map, floating controls and a bottom sheet. */
export function MapScreen({
  map,
  onBack,
  topLeft,
  topRight,
  maxSheetHeightRatio = 0.72,
  testID,
  ...sheetProps
}: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const edgePadding = useMemo(
    () => getEdgePadding(screenHeight, topHeight, sheetHeight),
    [screenHeight, topHeight, sheetHeight],
  );

  return (
    <View style={styles.screen} onLayout={(event) => setScreenHeight(getHeight(event))} testID={testID}>
      <View style={StyleSheet.absoluteFill}>
        <MapEdgePaddingContext value={edgePadding}>{map}</MapEdgePaddingContext>
      </View>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
        <View
          style={[styles.top, { paddingTop: insets.top }]}
          onLayout={(event) => setTopHeight(getHeight(event))}
        >
          <View style={styles.topRow}>
            {onBack && (
              <IconButton
                icon="arrow-back"
                variant="floating"
                accessibilityLabel={t('common.back')}
                onPress={onBack}
              />
            )}
            <View style={styles.topLeft}>{topLeft}</View>
            {topRight}
          </View>
        </View>
        <Sheet
          {...sheetProps}
          style={{ maxHeight: windowHeight * maxSheetHeightRatio }}
          onLayout={(event) => setSheetHeight(getHeight(event))}
        />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors, spacing, sizes }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  top: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  topLeft: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
