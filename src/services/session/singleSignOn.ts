import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {createURL, parse as parseUrl} from 'expo-linking';
import {openAuthSessionAsync} from 'expo-web-browser';
import type {AuthResult} from '../../types/api';
import {ApiError, hasErrorCode} from '../api/apiError';
import type {ApiClient} from '../api/client';
import {exchangeSsoCode, startSso, type SsoProof} from '../api/sso';

/** Returns the S256 challenge of RFC 7636. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    codeVerifier,
    {encoding: CryptoEncoding.BASE64},
  );
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * Opens the provider's page. Resolves to the one-time code with its PKCE
 * verifier, or to null when the user cancels.
 */
export async function requestSsoProof(
  publicApi: ApiClient,
  {isReauthentication}: {isReauthentication: boolean},
): Promise<SsoProof | null> {
  const codeVerifier = [randomUUID(), randomUUID(), randomUUID()].join('');
  const redirectUri = createURL('sso');
  const {authorizationUrl} = await startSso(publicApi, {
    redirectUri,
    codeChallenge: await createCodeChallenge(codeVerifier),
    isReauthentication,
  });
  // An ephemeral session keeps the provider's cookie from the phone's next user.
  const result = await openAuthSessionAsync(authorizationUrl, redirectUri, {
    preferEphemeralSession: true,
  });
  if (result.type !== 'success') {
    return null;
  }
  const {code, error} = parseUrl(result.url).queryParams ?? {};
  if (typeof code === 'string') {
    return {code, codeVerifier};
  }
  if (error === 'cancelled') {
    return null;
  }
  throw new ApiError(
    error === 'expired' ? 'sso_expired' : 'sso_failed',
    `The redirect has error=${error}.`,
  );
}

/** The server's codes for a failed exchange read as password errors, so they get their own. */
function convertExchangeError(error: unknown): unknown {
  if (hasErrorCode(error, 'email_taken')) {
    return new ApiError('sso_email_taken', 'The e-mail has another account.');
  }
  if (hasErrorCode(error, 'validation_failed')) {
    return new ApiError('sso_email_missing', 'There is no verified e-mail.');
  }
  return hasErrorCode(error, 'invalid_credentials')
    ? new ApiError('sso_failed', 'The one-time code was rejected.')
    : error;
}

/** Resolves to null when the user cancels. */
export async function logInWithSso(
  publicApi: ApiClient,
): Promise<AuthResult | null> {
  const proof = await requestSsoProof(publicApi, {isReauthentication: false});
  try {
    return proof && (await exchangeSsoCode(publicApi, proof));
  } catch (error) {
    throw convertExchangeError(error);
  }
}
