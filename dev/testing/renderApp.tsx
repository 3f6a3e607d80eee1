import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {App} from '../../App';
import {getRuntime} from '../../src/services/runtime';
import {defineLocationTask} from '../../src/services/tracking/locationTask';
import {createFakeBackend, type FakeBackend} from '../fake-backend';
import {clearQueryTimersAfterEachTest} from './queryTimers';
import type {TestUser} from './seeding';
import {createTestDevice, restartProcess, type TestDevice} from './testDevice';
import {storeSession} from './testWorkspace';

// React Native loads components on first use, so a wait can include their compilation.
configure({asyncUtilTimeout: 30_000});
clearQueryTimersAfterEachTest();

const WINDOW_LAYOUT = {x: 0, y: 0, width: 390, height: 844};

async function launchApp(device: TestDevice) {
  // Requests and SQL settle at any time, as on a phone, so no act() can contain them.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  render(<App services={device} />);
  const runtime = getRuntime(device);
  defineLocationTask(runtime);
  await screen.findAllByText(/./, {}, {interval: 5});
  return {
    device,
    runtime,
    /** Kills the app, and starts it again on the same storage. */
    restartApp() {
      screen.unmount();
      return launchApp(restartProcess(device));
    },
  };
}

interface AppOptions {
  backend?: FakeBackend;
  /** Without a user, the app starts at Sign-in. */
  user?: TestUser;
  device?: TestDevice;
}

/** Renders the whole app against the fake backend, and waits for its first screen. */
export async function renderApp({
  backend = createFakeBackend(),
  user,
  device = createTestDevice(backend),
}: AppOptions = {}) {
  if (user) {
    await storeSession(backend, device, user);
  }
  return launchApp(device);
}

/** Waits for an enabled button named `name`, and presses the last one on screen. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', {name, disabled: false});
  fireEvent.press(buttons.at(-1)!);
}

export async function openTab(name: string) {
  const tabs = await screen.findAllByLabelText(name);
  fireEvent.press(tabs.at(-1)!);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the three-dot menu named `menuName` and presses one of its actions. */
export async function chooseMenuAction(menuName: string, actionName: string) {
  await screen.findByRole('button', {name: menuName});
  const [providerView] = screen
    .UNSAFE_getByType(MenuProvider)
    .findAll(node => node.props.onLayout !== undefined);
  fireEvent(providerView!, 'layout', {nativeEvent: {layout: WINDOW_LAYOUT}});
  await pressButton(menuName);
  fireEvent.press(await screen.findByRole('menuitem', {name: actionName}));
}
