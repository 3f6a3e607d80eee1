import type {Schemas} from './api';

export type Friendship = Schemas['Friendship'];
export type FriendRemovalImpact = Schemas['FriendRemovalImpact'];
export type Group = Schemas['Group'];
export type Share = Schemas['Share'];
export type ShareCreate = Schemas['ShareCreate'];
export type ShareRole = Schemas['ShareRole'];

/** Whom a share goes to. */
export type Grantee =
  | {granteeUserId: string; granteeGroupId: null}
  | {granteeUserId: null; granteeGroupId: string};
