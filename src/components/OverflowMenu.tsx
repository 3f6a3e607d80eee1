import {useRef, useState, type ComponentType, type ReactNode} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {
  Menu,
  MenuOptions,
  MenuProvider,
  MenuTrigger,
  renderers,
} from 'react-native-popup-menu';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../hooks/useBackButton';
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

const ContextMenu = renderers.ContextMenu as ComponentType<{layouts: object}>;

interface AnchoredPopupProps {
  anchor: LayoutRectangle | null;
  layouts: object;
}

/** Opens at `anchor`, the button's position in the window, which includes a sheet's translation. */
function AnchoredPopup({anchor, layouts, ...props}: AnchoredPopupProps) {
  return (
    <ContextMenu
      {...props}
      layouts={anchor ? {...layouts, triggerLayout: anchor} : layouts}
    />
  );
}

/** Shows the open menu over `children`, clear of the system bars. */
export function OverflowMenuProvider({children}: {children: ReactNode}) {
  const {top, bottom} = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top + spacing.sm,
    paddingBottom: bottom + spacing.sm,
  };
  return (
    <MenuProvider skipInstanceCheck customStyles={{safeArea}}>
      {children}
    </MenuProvider>
  );
}

/** The three-dot menu. Renders nothing when `actions` is empty. */
export function OverflowMenu({accessibilityLabel, actions}: OverflowMenuProps) {
  const styles = useStyles();
  const menu = useRef<Menu>(null);
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  // The provider's own handler subscribes once, so a later sheet would precede it.
  useBackButton(isOpen, () => menu.current?.close());

  function openMenu(): void {
    button.current?.measureInWindow((x, y, width, height) =>
      setAnchor({x, y, width, height}),
    );
    menu.current?.open();
  }

  if (actions.length === 0) {
    return null;
  }
  return (
    <View ref={button} collapsable={false}>
      <IconButton
        icon="more-vert"
        accessibilityLabel={accessibilityLabel}
        onPress={openMenu}
      />
      <Menu
        ref={menu}
        renderer={AnchoredPopup}
        rendererProps={{anchor}}
        onOpen={() => setIsOpen(true)}
        onClose={() => setIsOpen(false)}>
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
