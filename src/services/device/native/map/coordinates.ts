import type {LatLng as Coordinate, Region} from 'react-native-maps';
import type {Bounds, LatLng} from '../../../../types/geometry';

export function toCoordinate({lat, lng}: LatLng): Coordinate {
  return {latitude: lat, longitude: lng};
}

export function fromCoordinate({latitude, longitude}: Coordinate): LatLng {
  return {lat: latitude, lng: longitude};
}

export function getRegionBounds(region: Region): Bounds {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  // Android reports a negative delta across the antimeridian.
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return [
    longitude - width / 2,
    latitude - latitudeDelta / 2,
    longitude + width / 2,
    latitude + latitudeDelta / 2,
  ];
}
