import {randomUUID} from 'node:crypto';
import type {Point} from '../../src/types/api';
import type {ImportDetail} from '../../src/types/import';
import {getGeometryBounds, mergeBounds} from '../../src/utils/map/bounds';
import {buildPoint} from './pointContent';

interface Feature {
  geometry: Point['geometry'] | {type: 'LineString'};
  properties: Record<string, string>;
}

export const EMPTY_REPORT = {
  status: 'processing',
  question: null,
  failure: null,
  pointCount: 0,
  areaCount: 0,
  spotCount: 0,
  totalAreaHa: 0,
  bbox: null,
  skippedCount: 0,
  skippedFeatures: [],
  notes: [],
  columns: [],
  nameColumn: null,
  coordinateSystemName: null,
  outlines: [],
} satisfies Partial<ImportDetail>;

function parseFeatures(text: string): Feature[] | null {
  try {
    return JSON.parse(text).features;
  } catch {
    return null;
  }
}

export function buildImportPoints(
  ownerId: string,
  text: string,
  nameColumn: string | null,
): Point[] {
  return (parseFeatures(text) ?? []).flatMap(
    ({geometry, properties}, index) => {
      if (geometry.type === 'LineString') {
        return [];
      }
      const kind = geometry.type === 'Point' ? 'Spot' : 'Area';
      const name = properties[nameColumn ?? ''] ?? `${kind} ${index + 1}`;
      return buildPoint(ownerId, {
        id: randomUUID(),
        name,
        geometry,
        fields: [],
      });
    },
  );
}

/** A file with `"crs": null` stands for one without a coordinate system. */
export function readImport(
  text: string,
  options: ImportDetail['options'],
): Partial<ImportDetail> {
  const features = parseFeatures(text);
  if (!features) {
    return {status: 'failed', failure: 'corrupt'};
  }
  if (JSON.parse(text).crs === null && !options.coordinateSystem) {
    const question = {choices: [], column: null, example: null};
    return {
      status: 'needsInput',
      question: {
        ...question,
        kind: 'coordinateSystem',
        position: [155_000, 463_000],
      },
    };
  }
  const points = buildImportPoints('', text, null);
  const areas = points.filter(point => point.kind === 'area');
  const labels = Object.keys(features[0]?.properties ?? {});
  const skippedFeatures = features.flatMap(({geometry, properties}, index) =>
    geometry.type === 'LineString'
      ? {
          number: index + 1,
          name: properties.name ?? null,
          reason: 'line' as const,
          detail: null,
        }
      : [],
  );
  return {
    status: 'ready',
    pointCount: points.length,
    areaCount: areas.length,
    spotCount: points.length - areas.length,
    totalAreaHa: areas.reduce((sum, area) => sum + (area.areaM2 ?? 0), 0) / 1e4,
    bbox: mergeBounds(points.map(point => getGeometryBounds(point.geometry))),
    outlines: points.map(point => point.geometry),
    skippedCount: skippedFeatures.length,
    skippedFeatures,
    columns: labels.map(label => ({
      label,
      examples: features.flatMap(({properties}) => properties[label] ?? []),
    })),
    nameColumn: labels.includes('name') ? 'name' : null,
    coordinateSystemName: options.coordinateSystem ?? 'WGS 84',
  };
}
