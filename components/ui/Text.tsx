import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography } from '@/constants/theme';

import { useTheme } from './theme';
import { getForegroundColor, type ForegroundTone } from './tones';

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for countdowns and columns of amounts. */
  isTabular?: boolean;
}

const LARGE_FONT_SIZE = 20;

/** Add `role="heading"` to a title. */
export function Text({
  variant = 'body',
  tone = 'neutral',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...textProps}
      style={[
        styles[variant],
        { color: getForegroundColor(colors, tone), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
