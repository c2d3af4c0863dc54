import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../Illustration';
import { MapEdgePaddingContext } from './MapEdgePaddingContext';

/** Takes the place of a MapView while no position is known. */
export function MapPlaceholder(): ReactElement {
  const edgePadding = use(MapEdgePaddingContext);

  return (
    <View style={[styles.placeholder, edgePadding]}>
      <Illustration name="location" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
