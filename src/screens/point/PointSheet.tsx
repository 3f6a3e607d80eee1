import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {Sheet, SheetHeader} from '../../components/Sheet';
import {usePoint} from '../../hooks/usePoints';
import {spacing} from '../../styles/theme';
import {PointActions} from './sheet/PointActions';
import {PointSummary} from './sheet/PointSummary';
import {PointTabs} from './sheet/PointTabs';

interface PointSheetProps {
  pointId: string;
  snapPoints: string[];
  onClose(): void;
}

export function PointSheet({pointId, snapPoints, onClose}: PointSheetProps) {
  const point = usePoint(pointId);
  if (!point) {
    return null;
  }
  return (
    <Sheet snapPoints={snapPoints} onClose={onClose}>
      <BottomSheetScrollView
        key={point.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <SheetHeader title={point.name} onClose={onClose} />
        <View style={styles.overview}>
          <PointSummary point={point} />
          <PointActions point={point} />
        </View>
        <PointTabs point={point} />
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xl},
  overview: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
