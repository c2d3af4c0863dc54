import type { ThemeColors } from '@/constants/theme';

export type StatusTone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export type ForegroundTone = StatusTone | 'muted' | 'onAccent';

export function getForegroundColor(colors: ThemeColors, tone: ForegroundTone): string {
  if (tone === 'neutral') return colors.text;
  return tone === 'muted' ? colors.textMuted : colors[tone];
}

export function getSurfaceColor(colors: ThemeColors, tone: StatusTone): string {
  return tone === 'neutral' ? colors.chip : colors[`${tone}Soft`];
}
