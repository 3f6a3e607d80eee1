import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ScrollScreen} from '../../../components/Screen';
import {FormHeader} from '../../../components/ScreenHeader';
import {TextField} from '../../../components/TextField';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useForm} from '../../../hooks/useForm';
import {
  useTileLayers,
  useTileSettingsActions,
} from '../../../hooks/useTileLayers';
import {spacing} from '../../../styles/theme';
import type {AppScreenProps} from '../../../types/navigation';
import {
  layerFormSchema,
  toLayerFormValues,
  toTileSource,
} from '../../../utils/tiles/layerForm';
import {TilePreview} from './TilePreview';

/** Adds a tile layer, or edits the one that `layerId` names. */
export function LayerEditorScreen({route}: AppScreenProps<'LayerEditor'>) {
  const layer = useTileLayers().find(({id}) => id === route.params.layerId);
  const {addLayer, updateLayer} = useTileSettingsActions();
  const form = useForm({
    initialValues: toLayerFormValues(layer),
    validationSchema: layerFormSchema,
    async submitValues(values): Promise<void> {
      if (layer) {
        updateLayer(layer.id, toTileSource(values));
      } else {
        addLayer(toTileSource(values));
      }
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard({
    isDirty: form.dirty,
    message: 'What you entered for this layer will be lost.',
  });
  const saveButton = (
    <Button
      label="Save"
      shape="pill"
      isBusy={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <ScrollScreen
      header={
        <FormHeader
          title={layer ? 'Edit layer' : 'New layer'}
          action={saveButton}
        />
      }>
      <TextField
        label="Name"
        placeholder="Drone survey, May"
        {...form.bindField('name')}
      />
      <TextField
        label="Tile address"
        placeholder="https://…/{z}/{x}/{y}.png"
        hint="Your imagery provider may call this an XYZ or TMS address."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('urlTemplate')}
      />
      <TilePreview values={form.values} />
      <TextField
        label="Attribution"
        hint="Optional. Shown on the map while the layer is on."
        {...form.bindField('attribution')}
      />
      <View style={styles.zoomRange}>
        <View style={styles.zoomField}>
          <TextField
            label="Lowest zoom"
            inputMode="numeric"
            {...form.bindField('minZoom')}
          />
        </View>
        <View style={styles.zoomField}>
          <TextField
            label="Highest zoom"
            inputMode="numeric"
            {...form.bindField('maxZoom')}
          />
        </View>
        <AppText variant="label" color="textSecondary" style={styles.zoomHint}>
          The layer shows only in this range. A farm fills the screen at about
          14, and one field at 17.
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  zoomRange: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 6,
  },
  zoomField: {flexGrow: 1, flexBasis: 140},
  zoomHint: {width: '100%'},
});
