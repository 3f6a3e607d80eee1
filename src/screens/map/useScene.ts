import {useMemo} from 'react';
import {useHiddenOwnerIds} from '../../hooks/useMap';
import {usePointIndex} from '../../hooks/usePoints';
import type {Viewport} from '../../types/geometry';
import {buildScene} from '../../utils/map/scene';

/** Returns what the map draws, with its inputs; null until the map has a viewport. */
export function useScene(viewport: Viewport | null) {
  const points = usePointIndex();
  const hiddenOwnerIds = useHiddenOwnerIds();
  return useMemo(() => {
    const source = {index: points.index, hiddenOwnerIds};
    return viewport && {source, viewport, scene: buildScene(source, viewport)};
  }, [points, hiddenOwnerIds, viewport]);
}

export type SceneContext = NonNullable<ReturnType<typeof useScene>>;
