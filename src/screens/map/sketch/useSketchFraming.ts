import {useEffect, useState} from 'react';
import {useWorkspace} from '../../../hooks/useWorkspace';
import type {Sketch} from '../../../store/sketchStore';
import type {PointGeometry} from '../../../types/geometry';
import {getGeometryBounds} from '../../../utils/map/bounds';

const EDITING_MAX_ZOOM = 19;

/**
 * Fits an edited shape above the panel, once. The camera needs the panel's
 * height, so call the returned function when the panel has been measured.
 */
export function useSketchFraming(sketch: Sketch | null): () => void {
  const {mapStore} = useWorkspace();
  const [geometry, setGeometry] = useState<PointGeometry>();
  useEffect(() => {
    if (geometry) {
      const bounds = getGeometryBounds(geometry);
      mapStore.setState({cameraTarget: {bounds, maxZoom: EDITING_MAX_ZOOM}});
    }
  }, [geometry, mapStore]);
  return () => setGeometry(sketch?.original?.geometry);
}
