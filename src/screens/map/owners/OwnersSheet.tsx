import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Divider} from '../../../components/Card';
import {ChoiceRow} from '../../../components/ChoiceRow';
import {useContentPadding} from '../../../components/Screen';
import {Sheet, SheetHeader} from '../../../components/Sheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useHiddenOwnerIds, useSetOwnerShown} from '../../../hooks/useMap';
import {useOwners, usePointCounts} from '../../../hooks/usePoints';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {spacing} from '../../../styles/theme';
import {OwnerSwatch} from '../OwnerSwatch';
import {MAP_SHEET_SNAP_POINTS} from '../useMapLayout';

/** The checklist of whose points the map shows. */
export function OwnersSheet({onClose}: {onClose(): void}) {
  const {userId} = useWorkspace();
  const {formatCount} = useFormatters();
  const pointCounts = usePointCounts();
  const hiddenOwnerIds = useHiddenOwnerIds();
  const setOwnerShown = useSetOwnerShown();
  const sharingOwners = useOwners().filter(owner => owner.id !== userId);
  const rows = [
    {id: userId, displayName: 'Mine', color: 'green' as const},
    ...sharingOwners,
  ];
  return (
    <Sheet snapPoints={MAP_SHEET_SNAP_POINTS} onClose={onClose}>
      <SheetHeader title="Owners" onClose={onClose} />
      <BottomSheetScrollView contentContainerStyle={useContentPadding()}>
        {rows.map(({id, displayName, color}) => {
          const isShown = !hiddenOwnerIds.includes(id);
          return (
            <Fragment key={id}>
              <ChoiceRow
                role="checkbox"
                title={displayName}
                subtitle={formatCount(pointCounts[id] ?? 0, 'point')}
                leading={
                  <OwnerSwatch
                    color={color}
                    icon={id === userId ? 'person' : 'people'}
                  />
                }
                isChecked={isShown}
                onPress={() => setOwnerShown(id, !isShown)}
              />
              <Divider />
            </Fragment>
          );
        })}
        <AppText variant="label" color="textSecondary" style={styles.footer}>
          {sharingOwners.length === 0
            ? 'People who share their map with you appear here.'
            : 'Hiding someone changes only the map on this phone.'}
        </AppText>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.md},
});
