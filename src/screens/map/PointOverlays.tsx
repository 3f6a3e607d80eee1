import {memo} from 'react';
import {AreaNameOverlay} from '../../components/map/AreaNameOverlay';
import {AreaOverlay} from '../../components/map/AreaOverlay';
import {ClusterOverlay} from '../../components/map/ClusterOverlay';
import {SpotOverlay} from '../../components/map/SpotOverlay';
import {useMapState} from '../../hooks/useMap';
import {useOwners, usePoint} from '../../hooks/usePoints';
import {selectPointId} from '../../store/mapStore';
import type {MapColor} from '../../styles/mapColors';
import type {CachedPoint} from '../../types/point';
import {includeSelection} from '../../utils/map/scene';
import type {SceneContext} from './useScene';

/** Each overlay is memoised and gets stable props, so a selection re-renders only its own. */
export const PointOverlays = memo(function PointOverlays({
  context: {scene, source, viewport},
}: {
  context: SceneContext;
}) {
  const selectedPoint = usePoint(useMapState(selectPointId));
  const colorsByOwner = new Map(useOwners().map(({id, color}) => [id, color]));
  const {polygons, spots, labels, clusters} = selectedPoint
    ? includeSelection(scene, selectedPoint, source, viewport)
    : scene;

  function getColor({id, ownerId}: CachedPoint): MapColor {
    return id === selectedPoint?.id
      ? 'selection'
      : (colorsByOwner.get(ownerId) ?? 'green');
  }

  return (
    <>
      {polygons.map(({point, partIndex, rings}) => (
        <AreaOverlay
          key={`${point.id}:${point.version}:${partIndex}`}
          name={point.name}
          rings={rings}
          color={getColor(point)}
        />
      ))}
      {labels.map(({pointId, text, position}) => (
        <AreaNameOverlay key={pointId} {...position} text={text} />
      ))}
      {spots.map(({point, position, isInsideArea}) => (
        <SpotOverlay
          key={point.id}
          {...position}
          name={point.name}
          shape={isInsideArea ? 'circle' : 'pin'}
          color={getColor(point)}
        />
      ))}
      {clusters.map(({position, pointCount}) => (
        <ClusterOverlay
          key={`${position.lat},${position.lng}`}
          {...position}
          pointCount={pointCount}
        />
      ))}
    </>
  );
});
