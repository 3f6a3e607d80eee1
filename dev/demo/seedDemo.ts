import {hasErrorCode} from '../../src/services/api/apiError';
import type {TestServer} from '../testing/seeding';
import {registerDemoUsers, type DemoUsers} from './accounts';
import {loadDemo, type Demo} from './demo';
import {seedMedia} from './seedMedia';
import {seedPeople} from './seedPeople';
import {seedPoints} from './seedPoints';
import {seedPosts} from './seedPosts';
import {seedShares} from './seedShares';
import {seedTracks} from './seedTracks';

/** Run in order, after the accounts and points exist. */
const TOPIC_SEEDERS: ((demo: Demo) => Promise<void>)[] = [
  seedShares,
  seedPeople,
  seedTracks,
  seedMedia,
  seedPosts,
];

/** Creates the demo farm through the API, unless its accounts exist. */
export async function seedDemo(server: TestServer): Promise<void> {
  let users: DemoUsers;
  try {
    users = await registerDemoUsers(server);
  } catch (error) {
    if (hasErrorCode(error, 'email_taken')) {
      return;
    }
    throw error;
  }
  await seedPoints(users);
  const demo = await loadDemo(server);
  for (const seedTopic of TOPIC_SEEDERS) {
    await seedTopic(demo);
  }
}
