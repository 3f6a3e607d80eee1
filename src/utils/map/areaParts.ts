import type {Position} from 'geojson';
import polylabel from 'polylabel';
import simplify from 'simplify-js';
import type {Bounds, LatLng, PointGeometry, Rings} from '../../types/geometry';
import {getPolygonBounds, getProjectedSize, listPolygons} from './bounds';
import {
  getWorldSize,
  projectLatLng,
  toLatLng,
  unprojectPoint,
} from './mercator';

/** The largest deviation of a simplified outline, in screen points. */
const SIMPLIFY_TOLERANCE = 0.75;
const MIN_RING_LENGTH = 4;
/** Relative to the part's extent. */
const LABEL_PRECISION = 1 / 50;

function simplifyRing(ring: Position[], tolerance: number): Position[] {
  const vertices = ring.map(position => {
    const {x, y} = projectLatLng(toLatLng(position));
    return {x, y, position};
  });
  // simplify-js returns a subset of the objects that it receives.
  const kept = simplify(vertices, tolerance) as typeof vertices;
  return kept.map(vertex => vertex.position);
}

function simplifyRings(rings: Rings, tolerance: number): Rings {
  const simplified = rings
    .map(ring => simplifyRing(ring, tolerance))
    .filter((ring, index) => index === 0 || ring.length >= MIN_RING_LENGTH);
  const isUnchanged = rings.every(
    (ring, index) => ring.length === simplified[index]?.length,
  );
  return isUnchanged ? rings : simplified;
}

interface LabelAnchor {
  position: LatLng;
  /** Distance to the nearest edge, as a fraction of the world's width. */
  clearance: number;
}

/** One polygon of an area. Its results are memoised, so that an unchanged overlay keeps its props. */
export class AreaPart {
  readonly bounds: Bounds;
  /** The longer side of `bounds`, as a fraction of the world's width. */
  readonly extent: number;
  private outline?: {zoomLevel: number; rings: Rings};
  private labelAnchor?: LabelAnchor;

  constructor(
    private readonly rings: Rings,
    readonly index: number,
  ) {
    this.bounds = getPolygonBounds(rings);
    const {width, height} = getProjectedSize(this.bounds);
    this.extent = Math.max(width, height);
  }

  /** Returns the rings without the vertices and holes that are invisible at `zoom`. */
  getOutline(zoom: number): Rings {
    const zoomLevel = Math.ceil(zoom);
    if (this.outline?.zoomLevel !== zoomLevel) {
      // The second limit keeps a part of a few points from collapsing.
      const tolerance = Math.min(
        SIMPLIFY_TOLERANCE / getWorldSize(zoomLevel),
        this.extent / 8,
      );
      this.outline = {zoomLevel, rings: simplifyRings(this.rings, tolerance)};
    }
    return this.outline.rings;
  }

  /** Returns the interior position that is farthest from any edge. */
  getLabelAnchor(): LabelAnchor {
    this.labelAnchor ??= this.findLabelAnchor();
    return this.labelAnchor;
  }

  private findLabelAnchor(): LabelAnchor {
    const precision = this.extent * LABEL_PRECISION;
    const projectedRings = simplifyRings(this.rings, precision).map(ring =>
      ring.map((position): [number, number] => {
        const {x, y} = projectLatLng(toLatLng(position));
        return [x, y];
      }),
    );
    const pole = polylabel(projectedRings, precision);
    return {
      position: unprojectPoint({x: pole[0], y: pole[1]}),
      clearance: pole.distance,
    };
  }
}

const partsByGeometry = new WeakMap<PointGeometry, AreaPart[]>();

/** Returns the polygons of `geometry`, largest first. */
export function getAreaParts(geometry: PointGeometry): AreaPart[] {
  let parts = partsByGeometry.get(geometry);
  if (!parts) {
    parts = listPolygons(geometry)
      .map((rings, index) => new AreaPart(rings, index))
      .sort((first, second) => second.extent - first.extent);
    partsByGeometry.set(geometry, parts);
  }
  return parts;
}
