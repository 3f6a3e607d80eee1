import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type {Bounds, LatLng} from '../../types/geometry';
import type {CachedPoint} from '../../types/point';
import {
  areBoundsIntersecting,
  getGeometryBounds,
  splitAtAntimeridian,
} from './bounds';

/** Changes since the last tree build that a search scans before it rebuilds the tree. */
const MAX_UNINDEXED_COUNT = 256;

export interface IndexEntry {
  point: CachedPoint;
  bounds: Bounds;
}

interface TreeEntry extends IndexEntry {
  isRemoved: boolean;
}

/**
 * Holds points by id, owner and position. Flatbush is immutable, so changed
 * points wait in a short list, and one change never rebuilds the tree.
 */
export class PointIndex {
  private readonly entriesById = new Map<string, TreeEntry>();
  private readonly countsByOwner = new Map<string, number>();
  private readonly unindexedEntries = new Set<TreeEntry>();
  private treeEntries: TreeEntry[] = [];
  private tree: Flatbush | null = null;

  getPoint(pointId: string): CachedPoint | undefined {
    return this.entriesById.get(pointId)?.point;
  }

  listEntries(): IndexEntry[] {
    return [...this.entriesById.values()];
  }

  /** Returns the number of points of each owner who has any. */
  getCountsByOwner(): Record<string, number> {
    return Object.fromEntries(this.countsByOwner);
  }

  setPoint(point: CachedPoint): void {
    this.deletePoint(point.id);
    const bounds = getGeometryBounds(point.geometry);
    const entry = {point, bounds, isRemoved: false};
    this.entriesById.set(point.id, entry);
    this.unindexedEntries.add(entry);
    this.addToCount(point.ownerId, 1);
  }

  deletePoint(pointId: string): void {
    const entry = this.entriesById.get(pointId);
    if (entry) {
      entry.isRemoved = true;
      this.entriesById.delete(pointId);
      this.unindexedEntries.delete(entry);
      this.addToCount(entry.point.ownerId, -1);
    }
  }

  /** Returns the points whose bounding box intersects `bounds`. */
  searchBounds(bounds: Bounds): IndexEntry[] {
    if (this.unindexedEntries.size > MAX_UNINDEXED_COUNT) {
      this.rebuildTree();
    }
    const [first = [], second] = splitAtAntimeridian(bounds).map(box =>
      this.searchBox(box),
    );
    return second ? [...new Set([...first, ...second])] : first;
  }

  /** Returns the areas that contain `position`, smallest first. A hole is outside. */
  findAreasAt({lat, lng}: LatLng): CachedPoint[] {
    return this.searchBounds([lng, lat, lng, lat])
      .map(entry => entry.point)
      .filter(
        ({geometry}) =>
          geometry.type !== 'Point' &&
          booleanPointInPolygon([lng, lat], geometry),
      )
      .sort((first, second) => (first.areaM2 ?? 0) - (second.areaM2 ?? 0));
  }

  private searchBox(box: Bounds): IndexEntry[] {
    const entries = (this.tree?.search(...box) ?? [])
      .map(index => this.treeEntries[index]!)
      .filter(entry => !entry.isRemoved);
    this.unindexedEntries.forEach(entry => {
      if (areBoundsIntersecting(entry.bounds, box)) {
        entries.push(entry);
      }
    });
    return entries;
  }

  private rebuildTree(): void {
    this.treeEntries = [...this.entriesById.values()];
    this.tree = new Flatbush(this.treeEntries.length);
    for (const {bounds} of this.treeEntries) {
      this.tree.add(bounds[0], bounds[1], bounds[2], bounds[3]);
    }
    this.tree.finish();
    this.unindexedEntries.clear();
  }

  private addToCount(ownerId: string, change: number): void {
    const count = (this.countsByOwner.get(ownerId) ?? 0) + change;
    if (count > 0) {
      this.countsByOwner.set(ownerId, count);
    } else {
      this.countsByOwner.delete(ownerId);
    }
  }
}
