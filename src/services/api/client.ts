import {
  create as createAxios,
  type AxiosRequestConfig,
  type CreateAxiosDefaults,
} from 'axios';
import {ApiError, convertAxiosError} from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For a request that moves or deletes tens of thousands of points. */
export const BULK_REQUEST_TIMEOUT_MS = 120_000;

/** Sends one request and resolves to its JSON body, or rejects with an ApiError. */
export type ApiClient = <Body = void>(
  config: AxiosRequestConfig,
) => Promise<Body>;

/** Runs `task` with a valid access token. */
export type Authorizer = <Result>(
  task: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

export function createPublicClient(
  defaults: CreateAxiosDefaults,
  getIsOnline: () => boolean,
): ApiClient {
  const axios = createAxios({timeout: REQUEST_TIMEOUT_MS, ...defaults});
  return async config => {
    if (!getIsOnline()) {
      throw new ApiError('offline', `No network for url=${config.url}.`);
    }
    try {
      return (await axios.request(config)).data;
    } catch (error) {
      throw convertAxiosError(error);
    }
  };
}

export function createAuthorizedClient(
  publicClient: ApiClient,
  authorize: Authorizer,
): ApiClient {
  return config =>
    authorize(accessToken =>
      publicClient({
        ...config,
        headers: {...config.headers, Authorization: `Bearer ${accessToken}`},
      }),
    );
}
