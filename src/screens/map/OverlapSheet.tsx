import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {Divider} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useContentPadding} from '../../components/Screen';
import {Sheet, SheetHeader} from '../../components/Sheet';
import {useFormatters} from '../../hooks/useFormatters';
import {useOwner, usePoint} from '../../hooks/usePoints';
import {OwnerSwatch} from './OwnerSwatch';
import {MAP_SHEET_SNAP_POINTS} from './useMapLayout';
import {useSelectPoint} from './useMapTap';

function PointRow({pointId}: {pointId: string}) {
  const point = usePoint(pointId);
  const owner = useOwner(point?.ownerId);
  const selectPoint = useSelectPoint();
  const {formatArea} = useFormatters();
  if (!point || !owner) {
    return null;
  }
  const kind =
    point.areaM2 === null ? 'Spot' : `Area · ${formatArea(point.areaM2)}`;
  return (
    <ListRow
      title={point.name}
      subtitle={`${kind} · ${owner.displayName}`}
      leading={
        <OwnerSwatch
          color={owner.color}
          icon={point.kind === 'spot' ? 'place' : 'pentagon'}
        />
      }
      onPress={() => selectPoint(point)}
    />
  );
}

interface OverlapSheetProps {
  pointIds: string[];
  onClose(): void;
}

/** Lets the user choose among the points under one tap. */
export function OverlapSheet({pointIds, onClose}: OverlapSheetProps) {
  const {formatCount} = useFormatters();
  return (
    <Sheet snapPoints={MAP_SHEET_SNAP_POINTS} onClose={onClose}>
      <SheetHeader
        title={`${formatCount(pointIds.length, 'point')} here`}
        onClose={onClose}
      />
      <BottomSheetFlatList
        data={pointIds}
        keyExtractor={(pointId: string) => pointId}
        renderItem={({item}: {item: string}) => <PointRow pointId={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={useContentPadding()}
      />
    </Sheet>
  );
}
