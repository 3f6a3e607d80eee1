import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {mapColors} from '../../styles/mapColors';
import {radius} from '../../styles/theme';
import type {OwnerColor} from '../../types/point';

/** A disc in an owner's map colour. */
export function OwnerSwatch({
  color,
  icon,
}: {
  color: OwnerColor;
  icon: IconName;
}) {
  return (
    <View style={[styles.swatch, {backgroundColor: mapColors[color]}]}>
      <Icon name={icon} size={20} fixedColor={mapColors.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {padding: 8, borderRadius: radius.pill},
});
