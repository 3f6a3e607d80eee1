import {useRef} from 'react';
import {View} from 'react-native';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {radius, shadows, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {ListRow} from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface OverflowMenuProps {
  accessibilityLabel: string;
  actions: MenuAction[];
}

/** The three-dot menu. Renders nothing when `actions` is empty. */
export function OverflowMenu({accessibilityLabel, actions}: OverflowMenuProps) {
  const styles = useStyles();
  const menu = useRef<Menu>(null);
  if (actions.length === 0) {
    return null;
  }
  return (
    <View>
      <IconButton
        icon="more-vert"
        accessibilityLabel={accessibilityLabel}
        onPress={() => menu.current?.open()}
      />
      <Menu ref={menu}>
        <MenuTrigger disabled />
        <MenuOptions customStyles={{optionsContainer: styles.popup}}>
          {actions.map(({label, icon, isDestructive, onPress}) => (
            <ListRow
              key={label}
              role="menuitem"
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              hasChevron={false}
              onPress={() => {
                menu.current?.close();
                onPress();
              }}
            />
          ))}
        </MenuOptions>
      </Menu>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  popup: {
    width: 232,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
