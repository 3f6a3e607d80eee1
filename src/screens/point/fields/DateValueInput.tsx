import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FieldFrame} from '../../../components/FieldFrame';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {PressableSurface} from '../../../components/PressableSurface';
import {useFormatters} from '../../../hooks/useFormatters';
import {useDevice} from '../../../hooks/useRuntime';
import {sizes, spacing} from '../../../styles/theme';
import {toCalendarDate} from '../../../utils/calendarDate';
import type {FieldInputProps} from './inputProps';

export function DateValueInput({
  label,
  input,
  error,
  onChange,
}: FieldInputProps) {
  const {DatePicker} = useDevice();
  const {formatCalendarDate} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = input ? formatCalendarDate(input) : 'Choose a date';

  return (
    <FieldFrame error={error} isFocused={isPickerOpen}>
      <PressableSurface
        aria-label={`${label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.button}>
        <Icon name="event" color="textSecondary" />
        <AppText color={input ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </AppText>
      </PressableSurface>
      {input !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel={`Clear ${label}`}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={input || toCalendarDate(new Date())}
          onPick={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.md,
  },
  text: {flex: 1},
});
