import type {Grantee, Group, Share, ShareRole} from '../../types/people';

export const MAX_GROUP_NAME_LENGTH = 40;

export const ROLE_LABELS: Record<ShareRole, string> = {
  viewer: 'Viewer',
  editor: 'Editor',
};

export const ROLE_VERBS: Record<ShareRole, string> = {
  viewer: 'view',
  editor: 'edit',
};

export const ROLE_DESCRIPTIONS: Record<ShareRole, string> = {
  viewer: 'Sees points and posts, comments and likes.',
  editor: 'Also edits items and adds posts.',
};

export function toUserGrantee(userId: string): Grantee {
  return {granteeUserId: userId, granteeGroupId: null};
}

export function toGroupGrantee(groupId: string): Grantee {
  return {granteeUserId: null, granteeGroupId: groupId};
}

export function getGranteeName(share: Share): string {
  return share.granteeUser?.displayName ?? share.granteeGroup?.name ?? '';
}

export function isGrantedTo(share: Share, grantee: Grantee): boolean {
  return (
    share.granteeUserId === grantee.granteeUserId &&
    share.granteeGroupId === grantee.granteeGroupId
  );
}

/** Returns the grantee's share of one point, or of all points when `pointId` is null. */
export function findShare(
  shares: Share[],
  grantee: Grantee,
  pointId: string | null,
): Share | undefined {
  return shares.find(
    share => isGrantedTo(share, grantee) && share.pointId === pointId,
  );
}

export function hasMember(group: Group, userId: string): boolean {
  return group.members.some(member => member.id === userId);
}

/** Returns the shares that reach a user, directly or through a group. */
export function listUserGrants(
  shares: Share[],
  groups: Group[],
  userId: string,
): Share[] {
  const groupIds = groups
    .filter(group => hasMember(group, userId))
    .map(group => group.id);
  return shares.filter(({granteeUserId, granteeGroupId}) =>
    granteeGroupId
      ? groupIds.includes(granteeGroupId)
      : granteeUserId === userId,
  );
}

/** Summarises one person's grants, such as "Can edit your map". */
export function describeGrants(grants: Share[]): string | undefined {
  const roles = grants.filter(({pointId}) => !pointId).map(({role}) => role);
  if (roles.length > 0) {
    return roles.includes('editor') ? 'Can edit your map' : 'Can view your map';
  }
  return grants.length > 0 ? 'Can see some of your points' : undefined;
}

/** Describes the grantee's highest role on one point, or on all points when `pointId` is null. */
export function describeExistingAccess(
  shares: Share[],
  groups: Group[],
  grantee: Grantee,
  pointId: string | null,
): string | undefined {
  const grants = (
    grantee.granteeUserId
      ? listUserGrants(shares, groups, grantee.granteeUserId)
      : shares.filter(share => isGrantedTo(share, grantee))
  ).filter(share => share.pointId === null || share.pointId === pointId);
  const grant = grants.find(({role}) => role === 'editor') ?? grants[0];
  if (!grant) {
    return undefined;
  }
  const text = `Already ${grant.role} of ${grant.pointId ? 'this point' : 'all your points'}`;
  return isGrantedTo(grant, grantee)
    ? text
    : `${text}, through ${getGranteeName(grant)}`;
}
