import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfWeek} from 'date-fns/endOfWeek';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../src/components/AppText';
import {Button} from '../../src/components/Button';
import {Dialog} from '../../src/components/Dialog';
import {IconButton} from '../../src/components/IconButton';
import {PressableSurface} from '../../src/components/PressableSurface';
import type {DatePickerProps} from '../../src/services/device/types/datePicker';
import {BAR_MAX_FONT_SCALE, radius, sizes} from '../../src/styles/theme';
import {createThemedStyles} from '../../src/styles/themeContext';
import {parseCalendarDate, toCalendarDate} from '../../src/utils/calendarDate';

const DAYS_PER_WEEK = 7;

function listGridDays(month: Date): Date[] {
  return eachDayOfInterval({
    start: startOfWeek(startOfMonth(month), {weekStartsOn: 1}),
    end: endOfWeek(endOfMonth(month), {weekStartsOn: 1}),
  });
}

interface DayButtonProps {
  day: Date;
  isSelected: boolean;
  onPress(): void;
}

function DayButton({day, isSelected, onPress}: DayButtonProps) {
  const styles = useStyles();
  return (
    <PressableSurface
      aria-label={format(day, 'd MMMM yyyy')}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <AppText
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {day.getDate()}
      </AppText>
    </PressableSurface>
  );
}

/** A month grid in place of the system date picker. */
export function PreviewDatePicker({
  title,
  initialDate,
  onPick,
  onCancel,
}: DatePickerProps) {
  const styles = useStyles();
  const [date, setDate] = useState(() => parseCalendarDate(initialDate));
  const [month, setMonth] = useState(date);
  const days = listGridDays(month);
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="bodyStrong" isCentered style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <View key={day.getDay()} style={styles.cell}>
            <AppText variant="label" color="textSecondary" isCentered>
              {format(day, 'EEEEE')}
            </AppText>
          </View>
        ))}
        {days.map(day => (
          <View key={toCalendarDate(day)} style={styles.cell}>
            {isSameMonth(day, month) && (
              <DayButton
                day={day}
                isSelected={isSameDay(day, date)}
                onPress={() => setDate(day)}
              />
            )}
          </View>
        ))}
      </View>
      <Button label="Done" onPress={() => onPick(toCalendarDate(date))} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: `${100 / DAYS_PER_WEEK}%`},
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedDay: {backgroundColor: colors.primary},
}));
