import Constants from 'expo-constants';

/**
 * Returns the configured API_URL. A development build has none, and uses
 * API_PORT on the computer that serves its bundle.
 */
export function getApiUrl(): string {
  const {extra, hostUri} = Constants.expoConfig ?? {};
  if (extra?.apiUrl) {
    return extra.apiUrl;
  }
  if (!hostUri) {
    throw new Error('API_URL was not set when this build was configured.');
  }
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra?.apiPort}`;
}
