import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useDialogs} from '../../../hooks/useDialogs';
import {useStartImport} from '../../../hooks/useImportUpload';
import {useSketchActions} from '../../../hooks/useSketch';

/** The map's button for everything that creates a point without a post. */
export function AddPointButton() {
  const startImport = useStartImport();
  const {chooseOption} = useDialogs();
  const {startNewSketch} = useSketchActions();

  async function chooseMethod(): Promise<void> {
    const method = await chooseOption({
      title: 'Add to your map',
      options: [
        {value: 'draw', label: 'Draw an area', icon: 'polyline'},
        {value: 'walk', label: 'Walk a boundary', icon: 'directions-walk'},
        {value: 'place', label: 'Place a spot', icon: 'place'},
        {value: 'import', label: 'Import a file', icon: 'upload-file'},
      ] as const,
    });
    if (method === 'import') {
      startImport.mutate();
    } else if (method) {
      startNewSketch(method);
    }
  }

  return (
    <View style={styles.button}>
      <IconButton
        icon="add-location-alt"
        accessibilityLabel="Add to your map"
        variant="floating"
        onPress={chooseMethod}
      />
    </View>
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-end'}});
