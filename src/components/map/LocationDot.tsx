import {useDevice} from '../../hooks/useRuntime';
import {applyOpacity, mapColors} from '../../styles/mapColors';
import type {LatLng} from '../../types/geometry';
import {Z_INDEXES} from './zIndexes';

interface LocationDotProps {
  position: LatLng;
  accuracyM: number;
}

/** The phone's position inside a circle of its accuracy. */
export function LocationDot({position, accuracyM}: LocationDotProps) {
  const {Circle, SymbolMarker} = useDevice().mapOverlays;
  return (
    <>
      <Circle
        center={position}
        radiusM={accuracyM}
        fillColor={applyOpacity(mapColors.location, 0.16)}
      />
      <SymbolMarker
        accessibilityLabel="Your location"
        position={position}
        symbol="circle-location"
        zIndex={Z_INDEXES.location}
      />
    </>
  );
}
