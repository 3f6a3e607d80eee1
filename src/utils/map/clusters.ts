import Supercluster from 'supercluster';
import type {LatLng} from '../../types/geometry';
import {getWorldSize, projectLatLng, TILE_SIZE} from './mercator';
import type {IndexEntry} from './pointIndex';

/** In screen points; wider than a cluster's badge. */
const MIN_CLUSTER_RADIUS = 52;
/** In screen points; any two positions in a cell are within the cluster radius. */
const CELL_SIZE = MIN_CLUSTER_RADIUS / 2;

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

/** The entries whose centres lie in one square of the screen. */
interface Cell {
  entries: IndexEntry[];
  lngSum: number;
  latSum: number;
}

/** One pass leaves a few hundred cells in a view, however many entries it holds. */
function groupIntoCells(entries: IndexEntry[], zoomLevel: number): Cell[] {
  const cellsPerSide = Math.ceil(getWorldSize(zoomLevel) / CELL_SIZE);
  const cellsByKey = new Map<number, Cell>();
  for (const entry of entries) {
    const {bounds} = entry;
    const lng = (bounds[0] + bounds[2]) / 2;
    const lat = (bounds[1] + bounds[3]) / 2;
    const {x, y} = projectLatLng({lat, lng});
    const row = Math.floor(y * cellsPerSide);
    const key = row * (cellsPerSide + 1) + Math.floor(x * cellsPerSide);
    const cell = cellsByKey.get(key);
    if (cell) {
      cell.entries.push(entry);
      cell.lngSum += lng;
      cell.latSum += lat;
    } else {
      cellsByKey.set(key, {entries: [entry], lngSum: lng, latSum: lat});
    }
  }
  return [...cellsByKey.values()];
}

function mergeCells(cells: Cell[]): Cluster {
  const sumCells = (getValue: (cell: Cell) => number) =>
    cells.reduce((sum, cell) => sum + getValue(cell), 0);
  const pointCount = sumCells(cell => cell.entries.length);
  return {
    position: {
      lat: sumCells(cell => cell.latSum) / pointCount,
      lng: sumCells(cell => cell.lngSum) / pointCount,
    },
    pointCount,
    listEntries: () => cells.flatMap(cell => cell.entries),
  };
}

function clusterCells(
  cells: Cell[],
  zoomLevel: number,
  radius: number,
): Cluster[] {
  const supercluster = new Supercluster<{cell: Cell}>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    extent: TILE_SIZE,
    radius,
  }).load(
    cells.map(cell => {
      const {length} = cell.entries;
      const coordinates = [cell.lngSum / length, cell.latSum / length];
      return {
        type: 'Feature',
        geometry: {type: 'Point', coordinates},
        properties: {cell},
      };
    }),
  );
  return supercluster
    .getClusters([-180, -90, 180, 90], zoomLevel)
    .map(({properties}) =>
      'cluster' in properties
        ? supercluster
            .getLeaves(properties.cluster_id, Infinity)
            .map(leaf => leaf.properties.cell)
        : [properties.cell],
    )
    .map(mergeCells);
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
  const zoomLevel = Math.floor(zoom);
  const cells = groupIntoCells(entries, zoomLevel);
  for (let radius = MIN_CLUSTER_RADIUS; ; radius *= 1.5) {
    const markers = clusterCells(cells, zoomLevel, radius);
    if (markers.length <= maxMarkerCount) {
      return {
        clusters: markers.filter(marker => marker.pointCount > 1),
        singles: markers
          .filter(marker => marker.pointCount === 1)
          .flatMap(marker => marker.listEntries()),
      };
    }
  }
}
