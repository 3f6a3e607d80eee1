import type {EventSubscriber} from './events';
import type {PointRecord, Tombstone} from './pointStorage';
import type {CommentRecord} from './routes/comments';
import type {FriendshipRecord} from './routes/friendships';
import type {GroupRecord} from './routes/groups';
import type {ChangeRecord} from './routes/history';
import type {MediaRecord} from './routes/media';
import type {ImportRecord} from './routes/imports';
import type {PostRecord} from './routes/posts';
import type {ShareRecord} from './routes/shares';
import type {TrackRecord} from './routes/tracks';
import type {SsoAttempt} from './routes/sso';
import type {UserRecord} from './routes/users';
import type {RefreshTokenRecord, TokenFamily} from './tokens';

/** The whole database. Each map is keyed by id unless its comment says otherwise. */
export function createState() {
  return {
    accessTokenLifetimeSec: 15 * 60,
    syncPageSize: 1000,
    /** Changing it resets every sync cursor, like a restored database. */
    epoch: 1,
    lastRevision: 0,
    ssoProvider: null as {name: string} | null,
    /** Keyed by one-time code. */
    ssoAttempts: new Map<string, SsoAttempt>(),
    users: new Map<string, UserRecord>(),
    tokenFamilies: new Map<string, TokenFamily>(),
    /** Keyed by token. */
    refreshTokens: new Map<string, RefreshTokenRecord>(),
    /** The request that created each client-generated id. */
    claimedIds: new Map<string, string>(),
    eventSubscribers: new Set<EventSubscriber>(),
    friendships: new Map<string, FriendshipRecord>(),
    groups: new Map<string, GroupRecord>(),
    shares: new Map<string, ShareRecord>(),
    points: new Map<string, PointRecord>(),
    media: new Map<string, MediaRecord>(),
    imports: new Map<string, ImportRecord>(),
    posts: new Map<string, PostRecord>(),
    comments: new Map<string, CommentRecord>(),
    tombstones: new Map<string, Tombstone>(),
    tracks: new Map<string, TrackRecord>(),
    pointChanges: [] as ChangeRecord[],
  };
}

export type State = ReturnType<typeof createState>;
