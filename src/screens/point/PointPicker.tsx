import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {POINT_ICONS} from '../../components/pointIcons';
import {Screen, useContentPadding} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {useBackButton} from '../../hooks/useBackButton';
import {useOwners} from '../../hooks/usePoints';
import {usePointSearch} from '../../hooks/usePointSearch';
import {spacing} from '../../styles/theme';
import type {CachedPoint} from '../../types/point';
import {canEditPoint} from '../../utils/pointRules';

interface PointPickerProps {
  title: string;
  onPick(point: CachedPoint): void;
  onCancel(): void;
}

/** A full-screen, searchable list of the points that the user can edit. */
export function PointPicker({title, onPick, onCancel}: PointPickerProps) {
  const owners = useOwners();
  const padding = useContentPadding();
  const [text, setText] = useState('');
  const search = usePointSearch(text, {textScope: 'name', ownerScope: 'all'});
  const matches = search.matches.filter(point => canEditPoint(point.role));
  useBackButton(true, onCancel);

  const cancelButton = (
    <Button label="Cancel" variant="text" shape="pill" onPress={onCancel} />
  );
  return (
    <Screen header={<TabHeader title={title} action={cancelButton} />}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search by name"
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={point => point.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={padding}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No points found"
            message="Only points that you can edit are listed here."
          />
        }
        renderItem={({item: point}) => (
          <ListRow
            title={point.name}
            subtitle={
              owners.find(owner => owner.id === point.ownerId)?.displayName ??
              undefined
            }
            icon={POINT_ICONS[point.kind]}
            onPress={() => onPick(point)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({search: {paddingHorizontal: spacing.lg}});
