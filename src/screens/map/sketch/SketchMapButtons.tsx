import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useMapActions} from '../../../hooks/useMap';
import {useLocateUser} from '../tracking/useLocateUser';

/** The toolbar's actions that a sketch needs while its panel replaces the toolbar. */
export function SketchMapButtons() {
  const {openSheet} = useMapActions();
  const {locateUser, isLocating} = useLocateUser();
  return (
    <View style={styles.row}>
      <IconButton
        icon="layers"
        accessibilityLabel="Layers"
        variant="floating"
        onPress={() => openSheet({type: 'layers'})}
      />
      <IconButton
        icon={isLocating ? 'location-searching' : 'my-location'}
        accessibilityLabel={isLocating ? 'Locating…' : 'Locate me'}
        variant="floating"
        onPress={locateUser}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
