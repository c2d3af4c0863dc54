import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fillColumn: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
