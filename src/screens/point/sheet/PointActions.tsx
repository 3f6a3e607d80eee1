import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {WrappingRow} from '../../../components/WrappingRow';
import {useHasDraft} from '../../../hooks/useDrafts';
import {spacing} from '../../../styles/theme';
import type {CachedPoint} from '../../../types/point';
import {canEditPoint} from '../../../utils/pointRules';
import {DirectionButton} from './DirectionButton';
import {PointMenu} from './PointMenu';

export function PointActions({point}: {point: CachedPoint}) {
  const navigation = useNavigation();
  const hasDraft = useHasDraft(point.id);
  return (
    <View style={styles.row}>
      <WrappingRow>
        {canEditPoint(point.role) ? (
          <>
            <Button
              label={hasDraft ? 'Edit draft' : 'Edit'}
              icon="edit"
              shape="pill"
              onPress={() =>
                navigation.navigate('PointEditor', {pointId: point.id})
              }
            />
            <Button
              label="Post"
              icon="add-a-photo"
              variant="outline"
              shape="pill"
              onPress={() =>
                navigation.navigate('NewPost', {pointId: point.id})
              }
            />
          </>
        ) : (
          <Badge label="View only" icon="visibility" tone="accent" />
        )}
        <DirectionButton geometry={point.geometry} />
      </WrappingRow>
      <PointMenu point={point} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
});
