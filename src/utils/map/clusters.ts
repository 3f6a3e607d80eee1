import Supercluster from 'supercluster';
import type {LatLng} from '../../types/geometry';
import {TILE_SIZE, toLatLng} from './mercator';
import type {IndexEntry} from './pointIndex';

/** In screen points; wider than a cluster's badge. */
const MIN_CLUSTER_RADIUS = 52;

export interface Cluster {
  position: LatLng;
  pointCount: number;
  listEntries(): IndexEntry[];
}

export interface Clustering {
  clusters: Cluster[];
  /** The entries that have no neighbour within the radius. */
  singles: IndexEntry[];
}

function clusterWithRadius(
  entries: IndexEntry[],
  zoomLevel: number,
  radius: number,
): Clustering {
  const supercluster = new Supercluster<{entry: IndexEntry}>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    extent: TILE_SIZE,
    radius,
  }).load(
    entries.map(entry => {
      const {bounds} = entry;
      const coordinates = [
        (bounds[0] + bounds[2]) / 2,
        (bounds[1] + bounds[3]) / 2,
      ];
      return {
        type: 'Feature',
        geometry: {type: 'Point', coordinates},
        properties: {entry},
      };
    }),
  );
  const clustering: Clustering = {clusters: [], singles: []};
  const features = supercluster.getClusters([-180, -90, 180, 90], zoomLevel);
  for (const {geometry, properties} of features) {
    if ('cluster' in properties) {
      clustering.clusters.push({
        position: toLatLng(geometry.coordinates),
        pointCount: properties.point_count,
        listEntries: () =>
          supercluster
            .getLeaves(properties.cluster_id, Infinity)
            .map(leaf => leaf.properties.entry),
      });
    } else {
      clustering.singles.push(properties.entry);
    }
  }
  return clustering;
}

export function countMarkers({clusters, singles}: Clustering): number {
  return clusters.length + singles.length;
}

/** Groups `entries` by their centres into at most `maxMarkerCount` clusters and singles. */
export function clusterEntries(
  entries: IndexEntry[],
  zoom: number,
  maxMarkerCount: number,
): Clustering {
  for (let radius = MIN_CLUSTER_RADIUS; ; radius *= 1.5) {
    const clustering = clusterWithRadius(entries, Math.floor(zoom), radius);
    if (countMarkers(clustering) <= maxMarkerCount) {
      return clustering;
    }
  }
}
