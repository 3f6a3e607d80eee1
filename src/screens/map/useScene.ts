import {useMemo} from 'react';
import {useHiddenOwnerIds, useMapState} from '../../hooks/useMap';
import {usePointIndex} from '../../hooks/usePoints';
import {buildScene} from '../../utils/map/scene';

/** Returns what the map draws, with its inputs; null until the map has a viewport. */
export function useScene() {
  const points = usePointIndex();
  const hiddenOwnerIds = useHiddenOwnerIds();
  const viewport = useMapState(state => state.viewport);
  return useMemo(() => {
    const source = {index: points.index, hiddenOwnerIds};
    return viewport && {source, viewport, scene: buildScene(source, viewport)};
  }, [points, hiddenOwnerIds, viewport]);
}

export type SceneContext = NonNullable<ReturnType<typeof useScene>>;
