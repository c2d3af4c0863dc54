import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { createThemedStyles, useTheme } from './theme';

/** The loading state of a list of ListRows, with the role `progressbar` and the label "Loading". */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { radii } = useTheme();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '72%' : '56%'} height={14} />
            <Skeleton width="38%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
