import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { createThemedStyles } from './theme';
import { useScreenInsets } from './useScreenInsets';

const CONTENT_BOTTOM_PADDING = spacing.md;

interface SheetProps extends ViewProps {
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

/** A panel at the bottom edge. It is as tall as its content, which scrolls once the parent limits the height. */
export function Sheet({ header, footer, children, style, ...viewProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const heights = useRef({ body: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function recordHeight(part: 'body' | 'content', height: number): void {
    heights.current[part] = height;
    setIsOverflowing(heights.current.content - heights.current.body > CONTENT_BOTTOM_PADDING);
  }

  return (
    <View {...viewProps} style={[styles.sheet, { paddingBottom: bottom }, style]}>
      <View style={styles.handle} />
      {header ? <View style={styles.header}>{header}</View> : null}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={({ nativeEvent }) => recordHeight('body', nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => recordHeight('content', height)}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, 0 -2px 16px ${colors.shadow}`,
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: CONTENT_BOTTOM_PADDING },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  dividedFooter: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
