import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import MapView, {Marker, Polygon} from 'react-native-maps';
import {toCoordinate} from '../../src/services/device/native/map/coordinates';
import {SYMBOL_IMAGES} from '../../src/services/device/native/map/symbolImages';
import type {Bounds, LatLng} from '../../src/types/geometry';

/** Returns the host view of the topmost native map. */
function getMapHost() {
  return screen
    .UNSAFE_getAllByType(MapView)
    .at(-1)!
    .findAll(node => typeof node.type === 'string')[0]!;
}

/** Reports the topmost map as ready. Until then, react-native-maps mounts no overlay. */
export async function loadMap() {
  fireEvent(await waitFor(getMapHost), 'mapReady');
}

export function tapMap(position: LatLng) {
  getMapHost().props.onPress({
    nativeEvent: {coordinate: toCoordinate(position)},
  });
}

/** Moves the camera, as a gesture does, until `bounds` fill the uncovered map. */
export function panMap([west, south, east, north]: Bounds) {
  const region = {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  const {onRegionChange, onRegionChangeComplete} = getMapHost().props;
  onRegionChange({nativeEvent: {region}});
  onRegionChangeComplete({nativeEvent: {region}});
}

/** Returns the props of each mounted polygon. */
export function listPolygons() {
  return screen.UNSAFE_queryAllByType(Polygon).map(polygon => polygon.props);
}

/** Returns the symbol of each image marker by its label, such as `{Gate: 'pin-green'}`. */
export function getSymbolsByLabel() {
  const symbols = screen.UNSAFE_queryAllByType(Marker).flatMap(({props}) =>
    Object.entries(SYMBOL_IMAGES)
      .filter(([, image]) => image === (props.icon ?? props.image))
      .map(([symbol]) => [props.accessibilityLabel, symbol]),
  );
  return Object.fromEntries(symbols);
}
