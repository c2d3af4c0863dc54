import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { artworkColors, radii, spacing } from '@/constants/theme';

import { Text } from './Text';

interface NumberPlateProps {
  /** `KA01AB1234` is shown as `KA 01 AB 1234`. */
  regNumber: string;
  size?: 'small' | 'large';
}

/** A yellow commercial plate. Screen readers spell the number out. */
export function NumberPlate({ regNumber, size = 'large' }: NumberPlateProps): ReactElement {
  const { t } = useTranslation();
  const groups = regNumber.toUpperCase().match(/[A-Z]+|\d+/g) ?? [];
  const characters = [...groups.join('')].join(' ');

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={t('common.numberPlate', { characters })} style={styles.plate}>
        <Text
          variant={size === 'large' ? 'subheading' : 'label'}
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {groups.join(' ')}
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
