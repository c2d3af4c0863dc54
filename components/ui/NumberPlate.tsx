import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { artworkColors, radii, spacing } from '@/constants/theme';
import { formatRegNumber } from '@/domain/account/vehicle';

import { Text } from './Text';

interface NumberPlateProps {
  regNumber: string;
  size?: 'small' | 'large';
}

/** A yellow commercial plate. Screen readers spell the number out. */
export function NumberPlate({ regNumber, size = 'large' }: NumberPlateProps): ReactElement {
  const { t } = useTranslation();
  const characters = [...regNumber].join(' ');

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={t('common.numberPlate', { characters })} style={styles.plate}>
        <Text
          variant={size === 'large' ? 'subheading' : 'label'}
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {formatRegNumber(regNumber)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: artworkColors.ink,
    backgroundColor: artworkColors.yellow,
  },
  number: { color: artworkColors.ink, fontWeight: '800', letterSpacing: 0.4 },
});
