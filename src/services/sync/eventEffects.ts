import type {QueryClient} from '@tanstack/react-query';
import {postKeys} from '../posts/postKeys';
import type {Workspace} from '../workspace';
import type {LiveEvent} from './eventSocket';

interface EventEffect {
  syncsPoints: boolean;
  /** The first elements of the query keys to fetch again. */
  resources: string[];
}

type ChangeType = Exclude<LiveEvent['type'], 'ready'>;

const EFFECTS: Record<ChangeType, EventEffect> = {
  heartbeat: {syncsPoints: false, resources: []},
  points_changed: {syncsPoints: true, resources: ['history', 'shares']},
  shares_changed: {
    syncsPoints: true,
    resources: ['shares', 'groups', 'posts', 'postAudience'],
  },
  friendships_changed: {
    syncsPoints: false,
    resources: ['friendships'],
  },
  groups_changed: {syncsPoints: false, resources: ['groups', 'shares']},
  posts_changed: {syncsPoints: false, resources: ['posts']},
};

/** Any event may have been missed before a connection became ready. */
const READY_EFFECT: EventEffect = {
  syncsPoints: true,
  resources: [
    'account',
    ...new Set(Object.values(EFFECTS).flatMap(effect => effect.resources)),
  ],
};

async function refetchResource(client: QueryClient, resource: string) {
  const queryKey = [resource];
  // Invalidation joins a first load in flight, which may predate the change.
  const isLoading = client.isFetching({
    queryKey,
    predicate: query => query.state.data === undefined,
  });
  await client.invalidateQueries({queryKey});
  if (isLoading) {
    await client.invalidateQueries({queryKey});
  }
}

export function applyEvent(
  {type, postId}: LiveEvent,
  {pointSync, postCache, queries: {client}}: Workspace,
): void {
  if (postId) {
    // One small read instead of every loaded page. Lists refetch if it fails.
    postCache.refreshPost(postId).catch(() => refetchResource(client, 'posts'));
    client.invalidateQueries({queryKey: postKeys.comments(postId)});
    return;
  }
  // A newer server may send types that this version does not know.
  const effect: EventEffect | undefined =
    type === 'ready' ? READY_EFFECT : EFFECTS[type];
  if (effect?.syncsPoints) {
    pointSync.syncPoints();
  }
  effect?.resources.forEach(resource => refetchResource(client, resource));
}
