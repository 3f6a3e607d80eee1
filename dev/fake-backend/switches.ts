import {setTimeout as delay} from 'node:timers/promises';

/** A request that got no response. */
export class TransportFailure extends Error {
  constructor(readonly kind: 'unreachable' | 'timeout') {
    super(`The request got no response: kind=${kind}.`);
  }
}

const ERROR_CODES = {
  401: 'token_invalid',
  403: 'forbidden',
  404: 'not_found',
  409: 'version_conflict',
  413: 'payload_too_large',
  429: 'rate_limited',
  503: 'service_unavailable',
};

/** An error status, or no response. With `lostResponse`, the request takes effect first. */
export type Failure =
  keyof typeof ERROR_CODES | 'unreachable' | 'timeout' | 'lostResponse';

export type RequestHandler = (request: Request) => Promise<Response>;

interface Rule {
  route: string;
  remainingCount: number;
  handleRequest(request: Request, next: RequestHandler): Promise<Response>;
}

/** `route` is `*`, or a method and a path in which `*` matches one segment. */
function matchesRoute(route: string, requestLine: string): boolean {
  const pattern = new RegExp(`^${route.replaceAll('*', '[^/]+')}$`);
  return route === '*' || pattern.test(requestLine);
}

async function simulateFailure(
  failure: Failure,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  if (typeof failure === 'number') {
    const body = {code: ERROR_CODES[failure], message: 'Forced by a switch.'};
    return Response.json(body, {status: failure});
  }
  if (failure === 'lostResponse') {
    await sendRequest();
  }
  throw new TransportFailure(failure === 'timeout' ? 'timeout' : 'unreachable');
}

/** Delays and fails the requests of the app, and records them. */
export class Switches {
  latencyMs = 0;
  isOffline = false;
  /** Keeps live events from the app, while its requests still succeed. */
  refusesSockets = false;
  /** Each request so far, such as `PATCH /users/me`. */
  readonly requestLines: string[] = [];
  private rules: Rule[] = [];

  /** Fails the next `count` requests to `route`, such as `PATCH /points/*`. */
  failRequests(route: string, failure: Failure, count = 1): void {
    this.rules.push({
      route,
      remainingCount: count,
      handleRequest: (request, next) =>
        simulateFailure(failure, () => next(request)),
    });
  }

  /** Stalls the next request to `route` until the returned function is called. */
  holdRequest(route: string): () => void {
    let releaseRequest!: () => void;
    const release = new Promise<void>(resolve => (releaseRequest = resolve));
    this.rules.push({
      route,
      remainingCount: 1,
      handleRequest: (request, next) => release.then(() => next(request)),
    });
    return releaseRequest;
  }

  clearRules(): void {
    this.rules = [];
  }

  countRequests(route: string): number {
    return this.requestLines.filter(line => matchesRoute(route, line)).length;
  }

  async handleRequest(request: Request, next: RequestHandler) {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLines.push(requestLine);
    if (this.isOffline) {
      throw new TransportFailure('unreachable');
    }
    if (this.latencyMs > 0) {
      await delay(this.latencyMs);
    }
    const rule = this.rules.find(
      ({route, remainingCount}) =>
        remainingCount > 0 && matchesRoute(route, requestLine),
    );
    if (!rule) {
      return next(request);
    }
    rule.remainingCount -= 1;
    return rule.handleRequest(request, next);
  }
}
