import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createThemedStyles } from './theme';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps extends ScreenHeaderProps {
  /** Set to false when the child scrolls itself (PagedList). The body then has no padding or gap. */
  isScrollable?: boolean;
  /** A change remounts the scrolling body, which returns it to the top. */
  scrollKey?: string;
  /** Pinned under the body and above the keyboard. Holds the screen's main button. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** The root of a screen without a map: safe areas, header, keyboard avoidance and a centred column. */
export function Screen({
  isScrollable = true,
  scrollKey,
  footer,
  children,
  testID,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useScreenInsets();

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
      testID={testID}
    >
      <View
        style={[
          styles.column,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
