import type {CachedOwner, OwnerColor} from '../../types/point';
import type {Owner} from '../api/owners';

const SHARED_COLORS: OwnerColor[] = ['amber', 'blue', 'rose', 'teal', 'rust'];

function pickLeastUsedColor(owners: CachedOwner[]): OwnerColor {
  const countUses = (color: OwnerColor) =>
    owners.filter(owner => owner.color === color).length;
  return SHARED_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}

/** Returns the `listed` owners with their new names. A known owner keeps its colour and cursor. */
export function mergeOwners(
  cached: CachedOwner[],
  listed: Owner[],
  userId: string,
): CachedOwner[] {
  const namesById = new Map(listed.map(owner => [owner.id, owner.displayName]));
  const owners = cached.flatMap(owner => {
    const displayName = namesById.get(owner.id);
    return displayName === undefined ? [] : [{...owner, displayName}];
  });
  for (const [id, displayName] of namesById) {
    if (!owners.some(owner => owner.id === id)) {
      owners.push({
        id,
        displayName,
        color: id === userId ? 'green' : pickLeastUsedColor(owners),
        syncCursor: null,
        isResetPending: false,
      });
    }
  }
  return owners;
}
