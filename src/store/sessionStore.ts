import {createStore, type StoreApi} from 'zustand';
import type {Account, Tokens} from '../types/api';

export interface Session extends Tokens {
  account: Account;
}

export type SessionState =
  | {status: 'loading'}
  | {status: 'unreadable'}
  | {status: 'signedOut'; isExpired: boolean}
  | {status: 'signedIn'; session: Session};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({status: 'loading'}));
}

export function selectSession(state: SessionState): Session | null {
  return state.status === 'signedIn' ? state.session : null;
}
