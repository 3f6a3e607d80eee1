import {memo, useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useDevice} from '../../hooks/useRuntime';
import {applyOpacity} from '../../styles/mapColors';
import {darkTheme, lightTheme, type Theme} from '../../styles/theme';
import type {LatLng} from '../../types/geometry';
import {DarkBaseMapContext} from './mapPalette';
import {Z_INDEXES} from './zIndexes';

interface AreaNameOverlayProps extends LatLng {
  text: string;
}

export const AreaNameOverlay = memo(function AreaNameOverlay({
  text,
  lat,
  lng,
}: AreaNameOverlayProps) {
  const {ViewMarker} = useDevice().mapOverlays;
  const tone = useContext(DarkBaseMapContext) ? 'dark' : 'light';
  return (
    <ViewMarker
      key={`${tone}:${text}`}
      position={{lat, lng}}
      zIndex={Z_INDEXES.label}>
      <Text aria-hidden allowFontScaling={false} style={styles[tone]}>
        {text}
      </Text>
    </ViewMarker>
  );
});

function createLabelStyle({colors}: Theme) {
  return {
    paddingHorizontal: 4,
    borderRadius: 5,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '600',
    color: colors.text,
    backgroundColor: applyOpacity(colors.background, 0.7),
  } as const;
}

const styles = StyleSheet.create({
  light: createLabelStyle(lightTheme),
  dark: createLabelStyle(darkTheme),
});
