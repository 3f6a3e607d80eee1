import type {CreateAxiosDefaults} from 'axios';
import {randomUUID} from 'node:crypto';
import {registerAccount} from '../../src/services/api/auth';
import {
  createAuthorizedClient,
  createPublicClient,
} from '../../src/services/api/client';
import * as friendships from '../../src/services/api/friendships';
import * as groups from '../../src/services/api/groups';
import {createPoint} from '../../src/services/api/points';
import * as shares from '../../src/services/api/shares';
import {updateAccount} from '../../src/services/api/users';
import type {PointCreate, Schemas} from '../../src/types/api';
import type {ShareRole} from '../../src/types/people';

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
  return friendships.requestFriendship(requester.api, addressee.id);
}

export async function createFriendship(
  requester: TestUser,
  addressee: TestUser,
) {
  const {id} = await requestFriendship(requester, addressee);
  return friendships.answerFriendRequest(addressee.api, id, 'accepted');
}

/** Registers a friend of `user`, with no share. */
export async function createFriend(
  server: TestServer,
  user: TestUser,
  displayName: string,
) {
  const friend = await createUser(server, displayName);
  const friendship = await createFriendship(user, friend);
  return {...friend, friendshipId: friendship.id};
}

/** Shares all of the owner's points, or only `pointId`, with a friend. */
export function createShare(
  owner: TestUser,
  friend: TestUser,
  role: ShareRole,
  pointId?: string,
) {
  const share = {id: randomUUID(), granteeUserId: friend.id, role, pointId};
  return shares.createShare(owner.api, share);
}

/** Creates a group of the owner's friends, with `role` on all of the owner's points. */
export async function createGroup(
  owner: TestUser,
  name: string,
  members: TestUser[] = [],
  role?: ShareRole,
) {
  const group = await groups.createGroup(owner.api, {id: randomUUID(), name});
  for (const member of members) {
    await groups.addMember(owner.api, group.id, member.id);
  }
  if (role) {
    const share = {id: randomUUID(), granteeGroupId: group.id, role};
    await shares.createShare(owner.api, share);
  }
  return group;
}

/** Registers a friend of `owner` who has `role` on all of the owner's points. */
export async function createGrantee(
  server: TestServer,
  owner: TestUser,
  displayName: string,
  role: ShareRole,
) {
  const user = await createFriend(server, owner, displayName);
  const share = await createShare(owner, user, role);
  return {...user, shareId: share.id};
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
