import type {RefreshTokenRecord, TokenFamily} from './tokens';
import type {UserRecord} from './routes/users';

/** The whole database. Each map is keyed by id unless its comment says otherwise. */
export function createState() {
  return {
    accessTokenLifetimeSec: 15 * 60,
    users: new Map<string, UserRecord>(),
    tokenFamilies: new Map<string, TokenFamily>(),
    /** Keyed by token. */
    refreshTokens: new Map<string, RefreshTokenRecord>(),
  };
}

export type State = ReturnType<typeof createState>;
