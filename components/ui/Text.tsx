import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography } from '@/constants/theme';
import type { Language } from '@/domain/account/user';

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
/** Kannada stacks consonants below the baseline, where the theme's line heights clip them. */
const KANNADA_LINE_HEIGHT_RATIO = 1.62;

export const TextLanguageContext = createContext<Language>('en');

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
  const language = use(TextLanguageContext);
  const { fontSize } = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...textProps}
      style={[
        styles[variant],
        { color: getForegroundColor(colors, tone), textAlign: align },
        language === 'kn' && { lineHeight: Math.ceil(fontSize * KANNADA_LINE_HEIGHT_RATIO) },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
