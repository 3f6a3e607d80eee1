import {useDevice} from '../../hooks/useRuntime';
import {applyOpacity} from '../../styles/mapColors';
import type {LatLng} from '../../types/geometry';
import {toPosition} from '../../utils/map/mercator';
import {useMapPalette} from './mapPalette';
import {Z_INDEXES} from './zIndexes';

interface DraftOutlineProps {
  vertices: LatLng[];
  /** Where the next vertex would go. Dashed lines join it to the last and first vertex. */
  cursor: LatLng | null;
}

/** An area being drawn. */
export function DraftOutline({vertices, cursor}: DraftOutlineProps) {
  const {Polygon, Polyline} = useDevice().mapOverlays;
  const color = useMapPalette().selection;
  const ring = cursor ? [...vertices, cursor] : vertices;
  const closingPath = [
    ...ring.slice(vertices.length - 1),
    ...vertices.slice(0, ring.length > 2 ? 1 : 0),
  ];
  return (
    <>
      {ring.length > 2 && (
        <Polygon
          accessibilityLabel="New outline"
          rings={[ring.map(toPosition)]}
          strokeColor={applyOpacity(color, 0)}
          strokeWidth={0}
          fillColor={applyOpacity(color, 0.22)}
          zIndex={Z_INDEXES.selectedArea}
        />
      )}
      {vertices.length > 1 && (
        <Polyline
          path={vertices}
          color={color}
          width={3}
          zIndex={Z_INDEXES.line}
        />
      )}
      {closingPath.length > 1 && (
        <Polyline
          path={closingPath}
          color={color}
          width={2}
          isDashed
          zIndex={Z_INDEXES.line}
        />
      )}
    </>
  );
}
