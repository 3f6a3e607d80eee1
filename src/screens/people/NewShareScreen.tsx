import {useState} from 'react';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {FormScreen} from '../../components/FormScreen';
import {useGroups} from '../../hooks/useGroups';
import {usePoint} from '../../hooks/usePoints';
import {useCreateShares, useShares} from '../../hooks/useShares';
import type {AppScreenProps} from '../../types/navigation';
import type {ShareRole} from '../../types/people';
import {
  describeExistingAccess,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
} from '../../utils/people/shares';
import {capitalizeText} from '../../utils/text';
import {FindPeopleState} from './FindPeopleState';
import {useAllPointsLabel} from './useAllPointsLabel';
import {useSelection} from './useSelection';
import {useShareRecipients} from './useShareRecipients';

const ROLES: ShareRole[] = ['viewer', 'editor'];

interface ScopeChoiceProps {
  /** The point that the screen was opened from, if any. */
  offeredPointId: string | null;
  pointId: string | null;
  onChange(pointId: string | null): void;
}

function ScopeChoice({offeredPointId, pointId, onChange}: ScopeChoiceProps) {
  const point = usePoint(offeredPointId);
  const allPointsTexts = {
    title: capitalizeText(useAllPointsLabel()),
    subtitle: 'And any you add later.',
  };
  return offeredPointId ? (
    <RowGroup title="What">
      <ChoiceRow
        role="radio"
        title="Only this point"
        subtitle={point?.name}
        isChecked={pointId !== null}
        onPress={() => onChange(offeredPointId)}
      />
      <ChoiceRow
        role="radio"
        {...allPointsTexts}
        isChecked={pointId === null}
        onPress={() => onChange(null)}
      />
    </RowGroup>
  ) : (
    <RowGroup title="What">
      <ListRow icon="map" {...allPointsTexts} />
    </RowGroup>
  );
}

export function NewShareScreen({
  navigation,
  route,
}: AppScreenProps<'NewShare'>) {
  const offeredPointId = route.params.pointId ?? null;
  const [pointId, setPointId] = useState(offeredPointId);
  const [role, setRole] = useState<ShareRole>('viewer');
  const {isSelected, toggleId} = useSelection();
  const recipientsQuery = useShareRecipients();
  const {data: shares = []} = useShares();
  const {data: groups = []} = useGroups();
  const {mutate, isPending, error} = useCreateShares();
  const newShares = (recipientsQuery.data ?? [])
    .filter(({id}) => isSelected(id))
    .map(({grantee}) => ({...grantee, role, pointId}));
  const createShares = () =>
    mutate(newShares, {onSuccess: () => navigation.goBack()});

  return (
    <FormScreen
      title="New share"
      submitLabel="Share"
      canSubmit={newShares.length > 0}
      isSubmitting={isPending}
      submitError={error}
      onSubmit={createShares}>
      <QueryContent query={recipientsQuery}>
        {recipients =>
          recipients.length > 0 ? (
            <>
              <ScopeChoice
                offeredPointId={offeredPointId}
                pointId={pointId}
                onChange={setPointId}
              />
              <RowGroup title="Role">
                {ROLES.map(option => (
                  <ChoiceRow
                    key={option}
                    role="radio"
                    title={ROLE_LABELS[option]}
                    subtitle={ROLE_DESCRIPTIONS[option]}
                    isChecked={option === role}
                    onPress={() => setRole(option)}
                  />
                ))}
              </RowGroup>
              <RowGroup title="Who">
                {recipients.map(({id, name, grantee, avatar}) => (
                  <ChoiceRow
                    key={id}
                    role="checkbox"
                    title={name}
                    subtitle={describeExistingAccess(
                      shares,
                      groups,
                      grantee,
                      pointId,
                    )}
                    leading={avatar}
                    isChecked={isSelected(id)}
                    onPress={() => toggleId(id)}
                  />
                ))}
              </RowGroup>
            </>
          ) : (
            <FindPeopleState
              title="Add friends to share"
              message="You can share with people once they've accepted your friend request."
            />
          )
        }
      </QueryContent>
    </FormScreen>
  );
}
