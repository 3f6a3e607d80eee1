import {createApp} from './app';
import {createAxiosAdapter} from './axiosAdapter';
import {createSocketOpener} from './eventSocket';
import {createState} from './state';
import {Switches, type RequestHandler} from './switches';

/** Creates an empty in-memory implementation of the API. */
export function createFakeBackend() {
  const state = createState();
  const app = createApp(state);
  const switches = new Switches();
  const callRoute: RequestHandler = async request => app.fetch(request);
  return {
    state,
    switches,
    openSocket: createSocketOpener(state, switches),
    /** Answers the app, subject to `switches`. */
    handleRequest: (request: Request) =>
      switches.handleRequest(request, callRoute),
    /** The transport of a test's own calls, which `switches` do not affect. */
    httpDefaults: {
      baseURL: 'http://fake-backend.test',
      adapter: createAxiosAdapter(callRoute),
    },
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
