import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {OverflowMenu, OverflowMenuProvider} from './OverflowMenu';

const ACTIONS = [{label: 'Rename', icon: 'edit', onPress: jest.fn()}];

test('each opening subscribes to the back button, which closes the menu', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(
    <MenuProvider>
      <OverflowMenu accessibilityLabel="More" actions={ACTIONS} />
    </MenuProvider>,
  );
  const provider = screen.UNSAFE_getByType(MenuProvider).instance;
  const openMenu = () =>
    act(async () => fireEvent.press(screen.getByRole('button')));
  await openMenu();
  await act(() => provider.closeMenu());
  addListener.mockClear();

  await openMenu();
  expect(provider.isMenuOpen()).toBe(true);
  const [, handleBack] = addListener.mock.lastCall;
  await act(async () => handleBack());

  expect(provider.isMenuOpen()).toBe(false);
});

test('a menu stays clear of the status bar and the navigation bar', () => {
  render(
    <SafeAreaInsetsContext value={{top: 59, bottom: 48, left: 0, right: 0}}>
      <OverflowMenuProvider />
    </SafeAreaInsetsContext>,
  );

  const {safeArea} = screen.UNSAFE_getByType(MenuProvider).props.customStyles;
  expect(safeArea.paddingTop).toBeGreaterThanOrEqual(59);
  expect(safeArea.paddingBottom).toBeGreaterThanOrEqual(48);
});
