import {memo} from 'react';
import {useDevice} from '../../hooks/useRuntime';
import {applyOpacity, type MapColor} from '../../styles/mapColors';
import type {Rings} from '../../types/geometry';
import {useMapPalette} from './mapPalette';
import {Z_INDEXES} from './zIndexes';

interface AreaOverlayProps {
  name: string;
  rings: Rings;
  color: MapColor;
}

/** One polygon of an area, with its holes. */
export const AreaOverlay = memo(function AreaOverlay({
  name,
  rings,
  color,
}: AreaOverlayProps) {
  const {Polygon} = useDevice().mapOverlays;
  const strokeColor = useMapPalette()[color];
  const isSelected = color === 'selection';
  return (
    <Polygon
      accessibilityLabel={name}
      rings={rings}
      strokeColor={strokeColor}
      strokeWidth={isSelected ? 3 : 1.5}
      fillColor={applyOpacity(strokeColor, isSelected ? 0.36 : 0.24)}
      zIndex={isSelected ? Z_INDEXES.selectedArea : Z_INDEXES.area}
    />
  );
});
