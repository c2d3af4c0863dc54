import { StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';

export const styles = StyleSheet.create({
  skeletonLine: { height: typography.display.lineHeight, justifyContent: 'center' },
});
