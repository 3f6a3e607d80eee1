import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {usePoint} from '../../hooks/usePoints';
import {useShares} from '../../hooks/useShares';
import type {AppScreenProps} from '../../types/navigation';
import type {Share} from '../../types/people';
import {getGranteeName} from '../../utils/people/shares';
import {capitalizeText} from '../../utils/text';
import {IconAvatar} from './IconAvatar';
import {PeopleScreen} from './PeopleScreen';
import {ShareRow} from './ShareRow';
import {useAllPointsLabel} from './useAllPointsLabel';

interface ShareListProps {
  title: string;
  footer?: string;
  shares: Share[];
}

function ShareList({title, footer, shares}: ShareListProps) {
  return shares.length === 0 ? null : (
    <RowGroup title={title} footer={footer}>
      {shares.map(share => (
        <ShareRow
          key={share.id}
          share={share}
          title={getGranteeName(share)}
          subtitle={share.pointName ?? undefined}
          leading={
            share.granteeUser ? (
              <Avatar user={share.granteeUser} />
            ) : (
              <IconAvatar icon="groups" />
            )
          }
        />
      ))}
    </RowGroup>
  );
}

/** Lists the user's shares; with `pointId`, only those that cover that point. */
export function ShareSettingsScreen({
  navigation,
  route,
}: AppScreenProps<'ShareSettings'>) {
  const pointId = route.params?.pointId;
  const point = usePoint(pointId ?? null);
  const allPointsLabel = useAllPointsLabel();
  const subject = point ? `“${point.name}”` : 'your map';
  const openNewShare = () => navigation.navigate('NewShare', {pointId});

  function renderShares(allShares: Share[]) {
    const shares = allShares.filter(
      share => !pointId || !share.pointId || share.pointId === pointId,
    );
    if (shares.length === 0) {
      return (
        <EmptyState
          icon="lock-outline"
          title="Not shared yet"
          message={`Only you can see ${subject}. Choose who can view or edit it.`}
          action={{
            label: 'Choose people',
            icon: 'person-add',
            onPress: openNewShare,
          }}
        />
      );
    }
    return (
      <>
        <AppText color="textSecondary">
          These friends and groups can see {subject}.
        </AppText>
        <ShareList
          title={capitalizeText(allPointsLabel)}
          footer="Points you add later are shared too."
          shares={shares.filter(share => !share.pointId)}
        />
        <ShareList
          title={pointId ? 'Only this point' : 'Single points'}
          shares={shares.filter(share => share.pointId)}
        />
      </>
    );
  }

  return (
    <PeopleScreen
      title="Share settings"
      action={
        <Button label="Share" icon="add" shape="pill" onPress={openNewShare} />
      }>
      <QueryContent query={useShares()}>{renderShares}</QueryContent>
    </PeopleScreen>
  );
}
