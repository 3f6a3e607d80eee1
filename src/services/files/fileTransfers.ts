import {ApiError, createResponseError} from '../api/apiError';
import type {Authorizer} from '../api/client';
import type {
  DownloadRequest,
  FileService,
  TransferOptions,
  UploadRequest,
} from '../device/types/files';

export const INACTIVITY_TIMEOUT_MS = 45_000;

// A download's error body is not available, so its status selects the code.
const CODES_BY_STATUS: Record<number, string> = {
  401: 'token_invalid',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}

/** A proxy's error page is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/**
 * Aborts `transfer` when `signal` aborts or no progress is reported for
 * `timeoutMs`. Rejects with the ApiError cancelled, timeout or unreachable.
 */
export async function runWithInactivityTimeout<Result>(
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
  {signal, onProgress}: TransferOptions,
  timeoutMs = INACTIVITY_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);
  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) {
    abortTransfer();
  }
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, timeoutMs);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    if (signal?.aborted) {
      throw new ApiError('cancelled', 'The transfer was aborted.');
    }
    throw controller.signal.aborted
      ? new ApiError('timeout', `No progress for timeoutMs=${timeoutMs}.`)
      : new ApiError('unreachable', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

interface FileTransferOptions {
  files: FileService;
  baseUrl: string;
  authorize: Authorizer;
  getIsOnline(): boolean;
}

/**
 * Moves files to and from the API without loading them into memory. Each `url`
 * is a route such as `/media`, and each failure is an ApiError.
 */
export function createFileTransfers({
  files,
  baseUrl,
  authorize,
  getIsOnline,
}: FileTransferOptions) {
  function sendRequest<Request extends DownloadRequest, Response>(
    send: (request: Request) => Promise<Response>,
    request: Request,
    accessToken: string,
  ): Promise<Response> {
    if (!getIsOnline()) {
      throw new ApiError('offline', `No network for url=${request.url}.`);
    }
    const url = `${baseUrl}${request.url}`;
    const headers = {Authorization: `Bearer ${accessToken}`};
    return runWithInactivityTimeout(
      options => send({...request, ...options, url, headers}),
      request,
    );
  }

  return {
    /** Resolves to the response's JSON body. */
    uploadFile: <Body>(request: Omit<UploadRequest, 'headers'>) =>
      authorize<Body>(async accessToken => {
        const {status, body} = await sendRequest(
          files.uploadFile,
          request,
          accessToken,
        );
        if (!isSuccess(status)) {
          throw createResponseError(status, parseErrorBody(body));
        }
        return JSON.parse(body);
      }),

    downloadFile: (request: Omit<DownloadRequest, 'headers'>) =>
      authorize(async accessToken => {
        const {status} = await sendRequest(
          files.downloadFile,
          request,
          accessToken,
        );
        if (!isSuccess(status)) {
          throw createResponseError(status, {code: CODES_BY_STATUS[status]});
        }
      }),
  };
}

export type FileTransfers = ReturnType<typeof createFileTransfers>;
