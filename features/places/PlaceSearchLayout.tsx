import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { StopSymbol } from '@/components/ui/StopSymbol';
import { TextField } from '@/components/ui/TextField';
import { MAX_LABEL_LENGTH } from '@/domain/validation';
import { useStyles } from '@/features/places/places.styles';
import { getSavedPlaceName } from '@/features/places/savedPlaceLabels';
import type { PlaceTarget } from '@/types/booking';

interface PlaceSearchLayoutProps {
  target: PlaceTarget;
  text: string;
  /** Shown above the text field. */
  pickupField: ReactNode;
  onChangeText: (text: string) => void;
  onUseCurrentLocation: (() => void) | undefined;
  onOpenPin: () => void;
  onBack: () => void;
  children: ReactNode;
}

export function PlaceSearchLayout({
  target,
  text,
  pickupField,
  onChangeText,
  onUseCurrentLocation,
  onOpenPin,
  onBack,
  children,
}: PlaceSearchLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStop = typeof target === 'string';
  const title = isStop
    ? t(`places.search.titles.${target}`)
    : t('places.search.titles.saved', { name: getSavedPlaceName(t, target) });

  return (
    <Screen title={title} onBack={onBack} isScrollable={false} testID="place-search">
      <View style={styles.fields}>
        {pickupField}
        <TextField
          label={t(`places.search.labels.${isStop ? target : 'saved'}`)}
          isLabelHidden
          placeholder={t('places.search.placeholder')}
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          icon={isStop ? undefined : 'search'}
          leading={isStop && <StopSymbol kind={target} />}
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                tone="muted"
                accessibilityLabel={t('places.search.clear')}
                onPress={() => onChangeText('')}
              />
            )
          }
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <View style={layoutStyles.wrapRow}>
          <Chip icon="map-outline" label={t('places.search.chooseOnMap')} onPress={onOpenPin} />
          {onUseCurrentLocation && (
            <Chip
              icon="locate"
              label={t('places.currentLocation')}
              accessibilityLabel={t('places.search.useCurrentLocation')}
              onPress={onUseCurrentLocation}
            />
          )}
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}
