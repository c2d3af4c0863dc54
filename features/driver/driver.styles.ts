import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  stack: { gap: spacing.md },
  centered: { alignItems: 'center', gap: spacing.xs },
  vehicleDetails: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
