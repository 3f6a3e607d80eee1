import type {Bounds, LatLng} from '../../types/geometry';
import type {CachedPoint} from '../../types/point';
import {getProjectedSize, mergeBounds} from './bounds';
import {MAX_ZOOM} from './camera';
import type {Cluster} from './clusters';
import {getScreenDistance, getWorldSize, offsetLatLng} from './mercator';
import {
  findShownAreasAt,
  type Scene,
  type SceneSource,
  type SceneSpot,
} from './scene';

/** Half of a 44-point touch target. */
const TAP_RADIUS = 22;
/** From a pin's tip up to the centre of its head, in points. */
const PIN_HEAD_HEIGHT = 22;

export type TapResult =
  {type: 'points'; points: CachedPoint[]} | {type: 'cluster'; bounds: Bounds};

function getSpotDistance(spot: SceneSpot, tap: LatLng, zoom: number): number {
  const tipDistance = getScreenDistance(spot.position, tap, zoom);
  if (spot.isInsideArea) {
    return tipDistance;
  }
  const offset = {right: 0, down: -PIN_HEAD_HEIGHT};
  const head = offsetLatLng(spot.position, offset, zoom);
  return Math.min(tipDistance, getScreenDistance(head, tap, zoom));
}

/** Returns the items within TAP_RADIUS, nearest first. */
function findTappedItems<Item>(
  items: Item[],
  getDistance: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({item, distance: getDistance(item)}))
    .filter(({distance}) => distance <= TAP_RADIUS)
    .sort((first, second) => first.distance - second.distance)
    .map(({item}) => item);
}

/** Lists the points of a cluster that no further zoom would separate. */
function resolveClusterTap(cluster: Cluster, zoom: number): TapResult {
  const entries = cluster.listEntries();
  const bounds = mergeBounds(entries.map(entry => entry.bounds));
  const {width, height} = getProjectedSize(bounds);
  const isSeparable =
    zoom < MAX_ZOOM &&
    Math.max(width, height) * getWorldSize(MAX_ZOOM) > TAP_RADIUS;
  return isSeparable
    ? {type: 'cluster', bounds}
    : {type: 'points', points: entries.map(entry => entry.point)};
}

/** Finds what a tap hits: a cluster, else spots, else areas, else no points. */
export function resolveTap(
  tap: LatLng,
  scene: Scene,
  source: SceneSource,
  zoom: number,
): TapResult {
  const [cluster] = findTappedItems(scene.clusters, ({position}) =>
    getScreenDistance(position, tap, zoom),
  );
  if (cluster) {
    return resolveClusterTap(cluster, zoom);
  }
  const spots = findTappedItems(scene.spots, spot =>
    getSpotDistance(spot, tap, zoom),
  );
  return {
    type: 'points',
    points:
      spots.length > 0
        ? spots.map(spot => spot.point)
        : findShownAreasAt(source, tap),
  };
}
