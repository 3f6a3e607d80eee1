import {useWorkspace} from '../../hooks/useWorkspace';
import type {LatLng} from '../../types/geometry';
import type {CachedPoint} from '../../types/point';
import {getGeometryBounds} from '../../utils/map/bounds';
import {MAX_ZOOM} from '../../utils/map/camera';
import {resolveTap} from '../../utils/map/hitTest';
import type {SceneContext} from './useScene';

/** Returns a function that opens a point's sheet and centres it above, without zooming in. */
export function useSelectPoint() {
  const {mapStore} = useWorkspace();
  return (point: CachedPoint) =>
    mapStore.setState(({viewport}) => ({
      sheet: {type: 'point', pointId: point.id},
      searchMarker: null,
      cameraTarget: {
        bounds: getGeometryBounds(point.geometry),
        maxZoom: viewport?.zoom,
      },
    }));
}

/** Returns the handler of a tap on the map. */
export function useMapTap(context: SceneContext | null) {
  const {mapStore} = useWorkspace();
  const selectPoint = useSelectPoint();
  return (position: LatLng) => {
    if (!context) {
      return;
    }
    const {scene, source, viewport} = context;
    const result = resolveTap(position, scene, source, viewport.zoom);
    if (result.type === 'cluster') {
      const cameraTarget = {bounds: result.bounds, maxZoom: MAX_ZOOM};
      mapStore.setState({sheet: null, cameraTarget});
    } else if (result.points.length > 1) {
      mapStore.setState({
        sheet: {type: 'overlap', pointIds: result.points.map(({id}) => id)},
        cameraTarget: {center: position},
      });
    } else if (result.points[0]) {
      selectPoint(result.points[0]);
    } else {
      mapStore.setState({sheet: null, searchMarker: null});
    }
  };
}
