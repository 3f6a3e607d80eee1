import {memo} from 'react';
import {useDevice} from '../../hooks/useRuntime';
import type {MapColor} from '../../styles/mapColors';
import type {LatLng} from '../../types/geometry';
import {Z_INDEXES} from './zIndexes';

interface SpotOverlayProps extends LatLng {
  name: string;
  shape: 'circle' | 'pin';
  color: MapColor;
}

export const SpotOverlay = memo(function SpotOverlay({
  name,
  lat,
  lng,
  shape,
  color,
}: SpotOverlayProps) {
  const {SymbolMarker} = useDevice().mapOverlays;
  return (
    <SymbolMarker
      accessibilityLabel={name}
      position={{lat, lng}}
      symbol={`${shape}-${color}`}
      zIndex={color === 'selection' ? Z_INDEXES.selectedSpot : Z_INDEXES.spot}
    />
  );
});
