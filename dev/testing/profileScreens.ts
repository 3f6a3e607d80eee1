import {fireEvent, screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from './renderApp';

/** Renders the app, opens the Profile tab, and presses `buttonNames` in turn. */
export async function renderProfile(
  options: Parameters<typeof renderApp>[0],
  ...buttonNames: (string | RegExp)[]
) {
  const app = await renderApp(options);
  await openTab('Profile');
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return app;
}

export async function pressChoice(
  role: 'radio' | 'checkbox',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}
