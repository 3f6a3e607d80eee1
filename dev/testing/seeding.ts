import type {CreateAxiosDefaults} from 'axios';
import {randomUUID} from 'node:crypto';
import {registerAccount} from '../../src/services/api/auth';
import {
  createAuthorizedClient,
  createPublicClient,
} from '../../src/services/api/client';
import {createPoint} from '../../src/services/api/points';
import {updateAccount} from '../../src/services/api/users';
import type {PointCreate, Schemas} from '../../src/types/api';

/** The fake backend or a real server. Seeding uses only the public API. */
export interface TestServer {
  httpDefaults: CreateAxiosDefaults;
}

/** Registers a user. A null `displayName` leaves Profile setup undone. */
export async function createUser(
  server: TestServer,
  displayName: string | null,
) {
  const publicApi = createPublicClient(server.httpDefaults, () => true);
  const credentials = {
    email: `${randomUUID()}@farm.example`,
    password: 'correct horse',
  };
  const {user, ...tokens} = await registerAccount(publicApi, credentials);
  const api = createAuthorizedClient(publicApi, task =>
    task(tokens.accessToken),
  );
  if (displayName !== null) {
    await updateAccount(api, {displayName});
  }
  return {id: user.id, displayName, ...credentials, ...tokens, api};
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function requestFriendship(requester: TestUser, addressee: TestUser) {
  return requester.api<{id: string; status: string}>({
    method: 'POST',
    url: '/friendships',
    data: {addresseeId: addressee.id},
  });
}

export async function createFriendship(
  requester: TestUser,
  addressee: TestUser,
) {
  const {id} = await requestFriendship(requester, addressee);
  return addressee.api<{id: string; status: string}>({
    method: 'PATCH',
    url: `/friendships/${id}`,
    data: {status: 'accepted'},
  });
}

/** Shares all of the owner's points, or only `pointId`, with a friend. */
export function createShare(
  owner: TestUser,
  friend: TestUser,
  role: 'viewer' | 'editor',
  pointId?: string,
) {
  return owner.api<{id: string}>({
    method: 'POST',
    url: '/shares',
    data: {id: randomUUID(), granteeUserId: friend.id, role, pointId},
  });
}

/** Registers a friend of `owner` who has `role` on all of the owner's points. */
export async function createGrantee(
  server: TestServer,
  owner: TestUser,
  displayName: string,
  role: 'viewer' | 'editor',
) {
  const user = await createUser(server, displayName);
  const friendship = await createFriendship(owner, user);
  const share = await createShare(owner, user, role);
  return {...user, friendshipId: friendship.id, shareId: share.id};
}

/** Returns a square whose south-west corner is at `lng`, `lat`. */
export function buildSquare(lng = 5, lat = 52, sizeDegrees = 0.002) {
  const [east, north] = [lng + sizeDegrees, lat + sizeDegrees];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [lng, lat],
        [east, lat],
        [east, north],
        [lng, north],
        [lng, lat],
      ],
    ],
  } as PointCreate['geometry'];
}

export function buildField(
  label: string,
  type: Schemas['FieldType'],
  value: string | string[] | null = null,
) {
  return {id: randomUUID(), label, type, value};
}

export function createArea(owner: TestUser, values: Partial<PointCreate> = {}) {
  return createPoint(owner.api, {
    id: randomUUID(),
    name: 'Long Meadow',
    geometry: buildSquare(),
    fields: [],
    ...values,
  });
}

/** By default, the spot lies inside the default area. */
export function createSpot(owner: TestUser, values: Partial<PointCreate> = {}) {
  return createArea(owner, {
    name: 'Water trough',
    geometry: {type: 'Point', coordinates: [5.001, 52.001]},
    ...values,
  });
}
