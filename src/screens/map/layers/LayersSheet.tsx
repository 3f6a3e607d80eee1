import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet, SheetHeader} from '../../../components/Sheet';
import {
  useBaseMapType,
  useTileLayers,
  useTileSettingsActions,
} from '../../../hooks/useTileLayers';
import {spacing} from '../../../styles/theme';
import {MAP_SHEET_SNAP_POINTS} from '../useMapLayout';
import {LayerRow} from './LayerRow';
import {SaveOfflineDialog} from './SaveOfflineDialog';

const BASE_MAP_OPTIONS = [
  {value: 'standard', label: 'Map'},
  {value: 'satellite', label: 'Satellite'},
  {value: 'terrain', label: 'Terrain'},
] as const;

/** The list scrolls and drags by itself, so the sheet has one height. */
const SNAP_POINTS = MAP_SHEET_SNAP_POINTS.slice(0, 1);
/** Vertical travel, in points, that starts a row's drag. Sideways travel belongs to the sliders. */
const DRAG_THRESHOLD = 8;

function NoLayersNotice() {
  return (
    <View style={styles.notice}>
      <AppText variant="bodyStrong" isCentered>
        No layers yet
      </AppText>
      <AppText color="textSecondary" isCentered>
        Lay a drone survey, a soil map or any other tiles over the map.
      </AppText>
    </View>
  );
}

function LayerButtons({hasLayers}: {hasLayers: boolean}) {
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.buttons}>
      <Button
        label="Add layer"
        icon="add"
        variant={hasLayers ? 'outline' : 'primary'}
        onPress={() => navigation.navigate('LayerEditor', {})}
        style={styles.button}
      />
      {hasLayers && (
        <Button
          label="Save offline"
          icon="download"
          variant="outline"
          onPress={() => setIsDialogOpen(true)}
          style={styles.button}
        />
      )}
      {isDialogOpen && (
        <SaveOfflineDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}

export function LayersSheet({onClose}: {onClose(): void}) {
  const layers = useTileLayers();
  const baseMapType = useBaseMapType();
  const {setBaseMapType, moveLayer} = useTileSettingsActions();
  const [dragGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
  );
  return (
    <Sheet
      snapPoints={SNAP_POINTS}
      enableContentPanningGesture={false}
      onClose={onClose}>
      <SheetHeader title="Layers" onClose={onClose} />
      <ReorderableList
        data={layers}
        keyExtractor={layer => layer.id}
        panGesture={dragGesture}
        onReorder={({from, to}) => moveLayer(from, to)}
        renderItem={({item, index}) => (
          <LayerRow
            layer={item}
            index={index}
            isLast={index === layers.length - 1}
          />
        )}
        ListHeaderComponent={
          <SegmentedControl
            accessibilityLabel="Base map"
            options={BASE_MAP_OPTIONS}
            value={baseMapType}
            onChange={setBaseMapType}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={NoLayersNotice}
        ListFooterComponent={<LayerButtons hasLayers={layers.length > 0} />}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  notice: {gap: spacing.xs, padding: spacing.xl},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  button: {flexGrow: 1},
});
