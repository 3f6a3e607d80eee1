import type {Point} from '../../src/types/api';
import type {TestServer, TestUser} from '../testing/seeding';
import {logInDemoUsers, type DemoUsers} from './accounts';

export interface Demo extends DemoUsers {
  server: TestServer;
  /** Returns the owner's or the neighbour's point of that name. */
  getPoint(name: string): Point;
}

async function listOwnPoints({api, id}: TestUser): Promise<Point[]> {
  const page = await api<{points: Point[]}>({url: `/owners/${id}/points`});
  return page.points;
}

/** Logs in to the demo accounts and reads their points. */
export async function loadDemo(server: TestServer): Promise<Demo> {
  const users = await logInDemoUsers(server);
  const points = [
    ...(await listOwnPoints(users.owner)),
    ...(await listOwnPoints(users.neighbour)),
  ];
  return {
    ...users,
    server,
    getPoint(name) {
      const point = points.find(candidate => candidate.name === name);
      if (!point) {
        throw new Error(`The demo farm has no point with name=${name}.`);
      }
      return point;
    },
  };
}
