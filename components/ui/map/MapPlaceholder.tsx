import { use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../Illustration';
import { MapEdgePaddingContext } from './MapEdgePaddingContext';

const MIN_ILLUSTRATION_HEIGHT = 144;

/** Takes the place of a MapView while no position is known. */
export function MapPlaceholder(): ReactElement {
  const edgePadding = use(MapEdgePaddingContext);
  const [height, setHeight] = useState(0);

  return (
    <View
      style={[styles.placeholder, edgePadding]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_ILLUSTRATION_HEIGHT && <Illustration name="location" />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
