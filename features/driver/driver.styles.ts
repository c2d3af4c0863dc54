import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  centered: { alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
