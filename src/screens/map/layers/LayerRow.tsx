import Slider from '@react-native-community/slider';
import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {OverflowMenu, type MenuAction} from '../../../components/OverflowMenu';
import {Toggle} from '../../../components/Toggle';
import {useDialogs} from '../../../hooks/useDialogs';
import {useTileSettingsActions} from '../../../hooks/useTileLayers';
import {showErrorToast} from '../../../services/toast';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '../../../styles/theme';
import {createThemedStyles, useTheme} from '../../../styles/themeContext';
import type {TileLayer} from '../../../types/tiles';

interface LayerRowProps {
  layer: TileLayer;
  index: number;
  isLast: boolean;
}

/** The move actions reorder layers without a drag, for screen readers too. */
function useLayerActions({layer, index, isLast}: LayerRowProps): MenuAction[] {
  const navigation = useNavigation();
  const {confirmAction} = useDialogs();
  const {moveLayer, deleteLayer} = useTileSettingsActions();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete “${layer.name}”?`,
      message: 'Its address and its saved tiles are removed from this phone.',
      confirmLabel: 'Delete layer',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLayer(layer.id).catch(showErrorToast);
    }
  }

  const actions: (MenuAction | false)[] = [
    {
      label: 'Edit',
      icon: 'edit',
      onPress: () => navigation.navigate('LayerEditor', {layerId: layer.id}),
    },
    index > 0 && {
      label: 'Move up',
      icon: 'arrow-upward',
      onPress: () => moveLayer(index, index - 1),
    },
    !isLast && {
      label: 'Move down',
      icon: 'arrow-downward',
      onPress: () => moveLayer(index, index + 1),
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return actions.filter(action => action !== false);
}

export function LayerRow(props: LayerRowProps) {
  const {id, name, isVisible, opacity} = props.layer;
  const styles = useStyles();
  const {colors} = useTheme();
  const startDrag = useReorderableDrag();
  const {updateLayer} = useTileSettingsActions();
  const sliderColor = isVisible ? colors.primary : colors.inputBorder;
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <Pressable aria-hidden onPressIn={startDrag} style={styles.handle}>
          <Icon name="drag-indicator" color="textSecondary" />
        </Pressable>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {name}
        </AppText>
        <Toggle
          accessibilityLabel={`Show ${name}`}
          isOn={isVisible}
          onChange={isOn => updateLayer(id, {isVisible: isOn})}
        />
        <OverflowMenu
          accessibilityLabel={`More for ${name}`}
          actions={useLayerActions(props)}
        />
      </View>
      <View style={[styles.line, styles.opacityLine]}>
        <Slider
          accessibilityLabel={`Opacity of ${name}`}
          minimumValue={0}
          maximumValue={100}
          step={5}
          tapToSeek
          value={opacity}
          onValueChange={value => updateLayer(id, {opacity: value})}
          minimumTrackTintColor={sliderColor}
          maximumTrackTintColor={colors.border}
          thumbTintColor={sliderColor}
          style={styles.slider}
        />
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.percent}>
          {opacity}%
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginBottom: spacing.sm,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  handle: {padding: (sizes.touchTarget - sizes.icon) / 2},
  name: {flex: 1, paddingRight: spacing.sm},
  opacityLine: {
    marginTop: -spacing.xs,
    paddingLeft: sizes.touchTarget,
    paddingRight: spacing.md,
  },
  slider: {flex: 1, height: sizes.touchTarget},
  percent: {minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums']},
}));
