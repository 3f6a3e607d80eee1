import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import type {MapSheet, MapState, SearchResultMarker} from '../store/mapStore';
import type {CameraTarget, LatLng} from '../types/geometry';
import {getGeometryBounds} from '../utils/map/bounds';
import {useWorkspace} from './useWorkspace';

/** Shows a town and its surroundings. */
const PLACE_ZOOM = 13;

export function useMapState<Value>(select: (state: MapState) => Value): Value {
  return useStore(useWorkspace().mapStore, select);
}

/** Commands for the Map tab's map. None of them navigates. */
export function useMapActions() {
  const {mapStore} = useWorkspace();
  return {
    openSheet: (sheet: MapSheet) => mapStore.setState({sheet}),
    closeSheet: () => mapStore.setState({sheet: null}),
    moveCamera: (target: CameraTarget) =>
      mapStore.setState({cameraTarget: {...target}}),
    clearSearchMarker: () => mapStore.setState({searchMarker: null}),
    /** Returns the middle of the uncovered map; null before the map has appeared. */
    getMapCenter: (): LatLng | null => mapStore.getState().center,
  };
}

export function useHiddenOwnerIds(): string[] {
  const {mapSettingsStore} = useWorkspace();
  return useStore(mapSettingsStore, state => state.hiddenOwnerIds);
}

export function useSetOwnerShown() {
  const {mapSettingsStore} = useWorkspace();
  return (ownerId: string, isShown: boolean) => {
    const {hiddenOwnerIds} = mapSettingsStore.getState();
    if (hiddenOwnerIds.includes(ownerId) === isShown) {
      mapSettingsStore.setState({
        hiddenOwnerIds: isShown
          ? hiddenOwnerIds.filter(id => id !== ownerId)
          : [...hiddenOwnerIds, ownerId],
      });
    }
  };
}

/** Returns a function that goes to the Map tab, from any screen, with new map state. */
function useOpenMap() {
  const navigation = useNavigation();
  const {mapStore} = useWorkspace();
  return (changes: Partial<MapState>) => {
    mapStore.setState({sheet: null, searchMarker: null, ...changes});
    navigation.navigate('Tabs', {screen: 'MapTab'}, {pop: true});
  };
}

/**
 * Returns a function that goes to the map, shows the point's owner, centres
 * the point and opens its sheet. It returns false when the point is not cached.
 */
export function useShowPoint() {
  const {pointCache} = useWorkspace();
  const openMap = useOpenMap();
  const setOwnerShown = useSetOwnerShown();
  return (pointId: string): boolean => {
    const point = pointCache.index.getPoint(pointId);
    if (point) {
      setOwnerShown(point.ownerId, true);
      openMap({
        sheet: {type: 'point', pointId},
        cameraTarget: {bounds: getGeometryBounds(point.geometry)},
      });
    }
    return point !== undefined;
  };
}

/** Returns a function that goes to the map and drops the search marker on a place. */
export function useShowPlace() {
  const openMap = useOpenMap();
  return (searchMarker: SearchResultMarker, zoom = PLACE_ZOOM) =>
    openMap({
      searchMarker,
      cameraTarget: {center: searchMarker.position, zoom},
    });
}

/** Returns a function that goes to the map and shows a position or bounds. */
export function useShowOnMap() {
  const openMap = useOpenMap();
  return (target: CameraTarget) => openMap({cameraTarget: {...target}});
}
