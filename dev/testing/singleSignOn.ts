import {openAuthSessionAsync} from 'expo-web-browser';
import type {FakeBackend} from '../fake-backend';

/**
 * Configures a provider, whose page then signs in as `email`. The test file
 * must mock expo-web-browser.
 */
export function answerProviderPage(backend: FakeBackend, email: string) {
  backend.state.ssoProvider = {name: 'single sign-on'};
  jest.mocked(openAuthSessionAsync).mockImplementation(async url => {
    const response = await backend.handleRequest(
      new Request(`${url}?email=${email}`),
    );
    return {type: 'success', url: response.headers.get('Location')!};
  });
}
