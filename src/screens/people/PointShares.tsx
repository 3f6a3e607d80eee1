import {RowGroup} from '../../components/Card';
import type {Grantee, Share} from '../../types/people';
import {isGrantedTo} from '../../utils/people/shares';
import {ShareRow} from './ShareRow';

interface PointSharesProps {
  grantee: Grantee;
  shares: Share[];
}

/** The single points that the user shares with one friend or group. */
export function PointShares({grantee, shares}: PointSharesProps) {
  const pointShares = shares.filter(
    share => share.pointId && isGrantedTo(share, grantee),
  );
  return pointShares.length === 0 ? null : (
    <RowGroup title="Single points">
      {pointShares.map(share => (
        <ShareRow
          key={share.id}
          share={share}
          title={share.pointName ?? ''}
          icon="place"
        />
      ))}
    </RowGroup>
  );
}
