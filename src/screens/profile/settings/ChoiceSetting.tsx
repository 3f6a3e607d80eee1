import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {
  SegmentedControl,
  type OptionListProps,
} from '../../../components/SegmentedControl';
import {spacing} from '../../../styles/theme';

interface ChoiceSettingProps<Value extends string> extends Omit<
  OptionListProps<Value>,
  'accessibilityLabel'
> {
  label: string;
}

/** A row of a settings RowGroup: a label above a segmented control. */
export function ChoiceSetting<Value extends string>({
  label,
  ...controlProps
}: ChoiceSettingProps<Value>) {
  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      <SegmentedControl accessibilityLabel={label} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg},
});
