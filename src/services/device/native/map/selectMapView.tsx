import Constants from 'expo-constants';
import type {ComponentType} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Banner} from '../../../../components/Banner';
import {spacing} from '../../../../styles/theme';
import type {MapViewProps} from '../../types/map';
import {NativeMapView} from './NativeMapView';

function MissingKeyNotice({insets}: MapViewProps) {
  const settingName = `GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice, insets]}>
      <Banner
        icon="map"
        tone="warning"
        message={`This build has no Google Maps key. Set ${settingName} and build the app again.`}
      />
    </View>
  );
}

/** Returns the map, or a notice in a development build without a key, where the native map would crash. */
export function selectMapView(): ComponentType<MapViewProps> {
  const key = Constants.expoConfig?.extra?.googleMapsKeys?.[Platform.OS];
  return key ? NativeMapView : MissingKeyNotice;
}

const styles = StyleSheet.create({
  notice: {justifyContent: 'center', padding: spacing.lg},
});
