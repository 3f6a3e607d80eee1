import {searchPlaces} from '../../../src/services/api/places';
import {createUser} from '../../testing/seeding';
import {publicApi, server} from './server';

let api;

beforeAll(async () => {
  ({api} = await createUser(server, 'Oak Farm'));
});

test.each(['Munich', ' münch', 'MUNCHEN'])('%s finds Munich', async query => {
  expect((await searchPlaces(api, query))[0]).toEqual({
    name: 'Munich',
    lat: 48.1374,
    lng: 11.5755,
    region: 'Bavaria, Germany',
  });
});

test.each(['Xyzzy', '%', ''])('"%s" finds nothing', async query => {
  expect(await searchPlaces(api, query)).toEqual([]);
});

test('a query of over 200 characters is refused', async () => {
  await expect(searchPlaces(api, 'a'.repeat(201))).rejects.toMatchObject({
    status: 422,
    fieldErrors: {q: expect.any(String)},
  });
});

test('an anonymous search is refused', async () => {
  await expect(searchPlaces(publicApi, 'Munich')).rejects.toMatchObject({
    status: 401,
  });
});
