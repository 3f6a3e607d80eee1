import type {LatLng} from '../../src/types/geometry';
import type {LocationFix} from '../../src/types/location';
import {
  getLongitudeScale,
  METRES_PER_DEGREE,
} from '../../src/utils/tracking/haversine';
import {DEFAULT_POSITION} from './SimulatedLocation';

export function offsetPosition(
  {lat, lng}: LatLng,
  northM: number,
  eastM = 0,
): LatLng {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / METRES_PER_DEGREE / getLongitudeScale(lat),
  };
}

export interface WalkOptions {
  distanceM: number;
  from?: LatLng;
  startedAt?: number;
  speedMPerSec?: number;
  /** Degrees clockwise from north. */
  bearing?: number;
  /** The largest deviation from `bearing`, in degrees. 0 gives a straight line. */
  meander?: number;
}

const MEANDER_WAVELENGTH_M = 220;

/** Returns one fix per second along a walk, both ends included. */
export function generateWalk({
  distanceM,
  from = DEFAULT_POSITION,
  startedAt = Date.now(),
  speedMPerSec = 1.3,
  bearing = 0,
  meander = 0,
}: WalkOptions): LocationFix[] {
  const stepCount = Math.round(distanceM / speedMPerSec);
  const stepM = distanceM / stepCount;
  let position = {lat: from.lat, lng: from.lng};
  return Array.from({length: stepCount + 1}, (_, index) => {
    const fix = {
      ...position,
      accuracyM: 4,
      timestamp: startedAt + index * 1000,
    };
    const phase = (2 * Math.PI * index * stepM) / MEANDER_WAVELENGTH_M;
    const heading = ((bearing + meander * Math.sin(phase)) * Math.PI) / 180;
    position = offsetPosition(
      position,
      stepM * Math.cos(heading),
      stepM * Math.sin(heading),
    );
    return fix;
  });
}
