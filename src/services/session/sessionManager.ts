import {
  createSessionStore,
  selectSession,
  type Session,
  type SessionState,
} from '../../store/sessionStore';
import type {AuthResult} from '../../types/api';
import {createSerialQueue} from '../../utils/serialQueue';
import type {SecureStorage} from '../device/types/storage';

const STORAGE_KEY = 'session';

/** Keeps the session store equal to secure storage: each change is written before it is published. */
export class SessionManager {
  readonly store = createSessionStore();
  private readonly enqueue = createSerialQueue();

  constructor(private readonly storage: SecureStorage) {}

  getSession(): Session | null {
    return selectSession(this.store.getState());
  }

  /** Reads the stored session unless it is known. A read error is not a sign-out. */
  restoreSession(): Promise<void> {
    return this.enqueue(async () => {
      const {status} = this.store.getState();
      if (status === 'signedIn' || status === 'signedOut') {
        return;
      }
      try {
        const json = await this.storage.getItem(STORAGE_KEY);
        this.publishState(
          json === null
            ? {status: 'signedOut', isExpired: false}
            : {status: 'signedIn', session: JSON.parse(json)},
        );
      } catch {
        this.publishState({status: 'unreadable'});
      }
    });
  }

  startSession({user, accessToken, refreshToken}: AuthResult): Promise<void> {
    return this.enqueue(() =>
      this.saveSession({account: user, accessToken, refreshToken}),
    );
  }

  /** Applies `changes` only while `userId` is still signed in. */
  updateSession(userId: string, changes: Partial<Session>): Promise<void> {
    return this.enqueue(async () => {
      const session = this.getSession();
      if (session?.account.id === userId) {
        await this.saveSession({...session, ...changes});
      }
    });
  }

  endSession({isExpired}: {isExpired: boolean}): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.removeItem(STORAGE_KEY);
      this.publishState({status: 'signedOut', isExpired});
    });
  }

  private async saveSession(session: Session): Promise<void> {
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(session));
    this.publishState({status: 'signedIn', session});
  }

  private publishState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
