import type {Hono} from 'hono';
import {buildSearchKey} from '../../../src/utils/search/searchKey';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {checkLength} from '../validation';

type Entry = [names: string[], lat: number, lng: number, region: string];

/** A few GeoNames places (CC BY 4.0), most populous first. */
const ENTRIES: Entry[] = [
  [['London'], 51.5085, -0.1257, 'England, United Kingdom'],
  [['Tokyo', '東京'], 35.6895, 139.6917, 'Tokyo, Japan'],
  [['Munich', 'München'], 48.1374, 11.5755, 'Bavaria, Germany'],
  [['Łódź'], 51.7706, 19.4739, 'Łódź Voivodeship, Poland'],
  [['Northampton'], 52.25, -0.8833, 'England, United Kingdom'],
  [['Bedford'], 52.1346, -0.4663, 'England, United Kingdom'],
  [['Château-Thierry'], 49.0464, 3.403, 'Hauts-de-France, France'],
];

export function addPlaceRoutes(app: Hono, state: State): void {
  app.get('/places/search', context => {
    getCallerId(state, context);
    const query = context.req.query('q') ?? '';
    checkLength('q', query, 0, 200);
    const key = buildSearchKey(query);
    const matches = ENTRIES.filter(
      ([names]) =>
        key !== '' && names.some(name => buildSearchKey(name).startsWith(key)),
    );
    return context.json(
      matches.map(([[name], lat, lng, region]) => ({name, lat, lng, region})),
    );
  });
}
