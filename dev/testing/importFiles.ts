import {buildSquare} from './seeding';

function buildFeature(name: string, crop: string, geometry: object) {
  return {type: 'Feature', properties: {name, crop}, geometry};
}

/** GeoJSON text with two areas, a spot, and a line that an import skips. */
export function buildFarmGeoJson(members = {}): string {
  const features = [
    buildFeature('Long Meadow', 'Wheat', buildSquare(5, 52)),
    buildFeature('Mill Piece', 'Oats', buildSquare(5.003, 52)),
    buildFeature('Gate', 'Grass', {
      type: 'Point',
      coordinates: [5.0025, 52.001],
    }),
    buildFeature('Ditch', 'Reed', {
      type: 'LineString',
      coordinates: [
        [5, 52],
        [5.005, 52],
      ],
    }),
  ];
  return JSON.stringify({type: 'FeatureCollection', ...members, features});
}
