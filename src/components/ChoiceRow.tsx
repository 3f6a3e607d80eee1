import {Icon, type IconName} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

const ICONS: Record<'checkbox' | 'radio', {on: IconName; off: IconName}> = {
  checkbox: {on: 'check-box', off: 'check-box-outline-blank'},
  radio: {on: 'radio-button-checked', off: 'radio-button-unchecked'},
};

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({isChecked, ...rowProps}: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      hasChevron={false}
      trailing={
        <Icon
          name={ICONS[rowProps.role][isChecked ? 'on' : 'off']}
          color={isChecked ? 'accent' : 'inputBorder'}
        />
      }
    />
  );
}
