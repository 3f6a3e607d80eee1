import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {TransportFailure, type RequestHandler} from './switches';

function buildRequest(config: InternalAxiosRequestConfig): Request {
  const headers = config.headers.concat();
  if (config.data instanceof FormData) {
    // Request sets it, with the multipart boundary.
    headers.delete('Content-Type');
  }
  return new Request(axios.getUri(config), {
    method: config.method?.toUpperCase(),
    headers: headers.toJSON(true) as Record<string, string>,
    body: config.data,
  });
}

function convertFailure(error: unknown): unknown {
  if (!(error instanceof TransportFailure)) {
    return error;
  }
  const code = error.kind === 'timeout' ? 'ECONNABORTED' : 'ERR_NETWORK';
  return new AxiosError(error.message, code);
}

/** Creates an axios transport that calls `handleRequest` in this process. */
export function createAxiosAdapter(
  handleRequest: RequestHandler,
): AxiosAdapter {
  return async config => {
    const response = await handleRequest(buildRequest(config)).catch(error => {
      throw convertFailure(error);
    });
    const result = {
      config,
      status: response.status,
      statusText: response.statusText,
      headers: Object.fromEntries(response.headers),
      data:
        config.responseType === 'arraybuffer'
          ? await response.arrayBuffer()
          : await response.text(),
    };
    if (config.validateStatus?.(response.status) === false) {
      const message = `The response has status=${response.status}.`;
      throw new AxiosError(message, 'ERR_BAD_RESPONSE', config, null, result);
    }
    return result;
  };
}
