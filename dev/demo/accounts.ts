import {logIn, registerAccount} from '../../src/services/api/auth';
import {
  createAuthorizedClient,
  createPublicClient,
} from '../../src/services/api/client';
import {updateAccount} from '../../src/services/api/users';
import type {TestServer, TestUser} from '../testing/seeding';

export const DEMO_PASSWORD = 'hedgerow-demo';

const PROFILES = {
  owner: {displayName: 'Oak Farm', bio: 'Arable and grass by the river'},
  editor: {displayName: 'North Crew', bio: 'Drilling, spraying, fencing'},
  viewer: {displayName: 'Vale Agronomy', bio: 'Crop walks on Tuesdays'},
  neighbour: {displayName: 'Lodge Farm', bio: 'Sheep and cereals'},
};

type AccountName = keyof typeof PROFILES;
export type DemoUsers = Record<AccountName, TestUser>;

export const ACCOUNT_NAMES = Object.keys(PROFILES) as AccountName[];

export function getDemoEmail(name: AccountName): string {
  return `${name}@farm.example`;
}

async function openAccounts(
  server: TestServer,
  authenticate: typeof logIn,
): Promise<DemoUsers> {
  const publicApi = createPublicClient(server.httpDefaults, () => true);
  async function openAccount(name: AccountName): Promise<TestUser> {
    const credentials = {email: getDemoEmail(name), password: DEMO_PASSWORD};
    const {user, ...tokens} = await authenticate(publicApi, credentials);
    const api = createAuthorizedClient(publicApi, task =>
      task(tokens.accessToken),
    );
    return {id: user.id, ...PROFILES[name], ...credentials, ...tokens, api};
  }
  return {
    owner: await openAccount('owner'),
    editor: await openAccount('editor'),
    viewer: await openAccount('viewer'),
    neighbour: await openAccount('neighbour'),
  };
}

export function logInDemoUsers(server: TestServer): Promise<DemoUsers> {
  return openAccounts(server, logIn);
}

export async function registerDemoUsers(
  server: TestServer,
): Promise<DemoUsers> {
  const users = await openAccounts(server, registerAccount);
  for (const name of ACCOUNT_NAMES) {
    await updateAccount(users[name].api, PROFILES[name]);
  }
  return users;
}
