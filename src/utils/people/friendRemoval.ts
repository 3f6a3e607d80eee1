import type {FriendRemovalImpact, Share} from '../../types/people';

function describeScope(share: Share, possessive: string): string {
  const points = share.pointId
    ? `“${share.pointName}”`
    : `all ${possessive} points`;
  return `${share.role} access to ${points}`;
}

/** Returns the confirmation's text: one line for each share and membership that ends. */
export function describeFriendRemoval(impact: FriendRemovalImpact): string {
  const lines = [
    ...impact.givenShares.map(
      share => `They lose ${describeScope(share, 'your')}.`,
    ),
    ...impact.ownGroups.map(({name}) => `They leave your group “${name}”.`),
    ...impact.receivedShares.map(
      share => `You lose ${describeScope(share, 'their')}.`,
    ),
    ...impact.joinedGroups.map(({name}) => `You leave their group “${name}”.`),
  ];
  return lines.length > 0
    ? lines.map(line => `• ${line}`).join('\n')
    : "You don't share any points or groups, so nothing else changes.";
}
