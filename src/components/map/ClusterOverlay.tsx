import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useDevice} from '../../hooks/useRuntime';
import {mapColors} from '../../styles/mapColors';
import {lightTheme, radius} from '../../styles/theme';
import type {LatLng} from '../../types/geometry';
import {Z_INDEXES} from './zIndexes';

interface ClusterOverlayProps extends LatLng {
  pointCount: number;
}

export const ClusterOverlay = memo(function ClusterOverlay({
  lat,
  lng,
  pointCount,
}: ClusterOverlayProps) {
  const {ViewMarker} = useDevice().mapOverlays;
  return (
    <ViewMarker
      key={pointCount}
      position={{lat, lng}}
      zIndex={Z_INDEXES.cluster}>
      <View
        accessible
        role="img"
        aria-label={`Group of ${pointCount} points`}
        style={styles.badge}>
        <Text allowFontScaling={false} style={styles.count}>
          {pointCount < 1000 ? pointCount : `${Math.floor(pointCount / 1000)}k`}
        </Text>
      </View>
    </ViewMarker>
  );
});

// Like the symbols, a cluster looks the same in both themes.
const styles = StyleSheet.create({
  badge: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: mapColors.outline,
    borderRadius: radius.pill,
    backgroundColor: lightTheme.colors.primary,
  },
  count: {fontSize: 12, fontWeight: '700', color: lightTheme.colors.onPrimary},
});
