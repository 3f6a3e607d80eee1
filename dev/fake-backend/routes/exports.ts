/** Every export holds only the names of the caller's points, one on each line. */
import type {Hono} from 'hono';
import type {State} from '../state';
import {getCallerId} from '../tokens';

export function addExportRoutes(app: Hono, state: State): void {
  app.on('GET', ['/exports/points', '/exports/history'], context => {
    const ownerId = getCallerId(state, context);
    const names = [...state.points.values()]
      .filter(({point}) => point.ownerId === ownerId)
      .map(({point}) => point.name);
    return context.text(names.join('\n'));
  });
}
