/**
 * Serves the fake backend on API_PORT. `PUT /_switches` takes
 * `{latencyMs?, isOffline?, failure?: {route, kind, count?}}`.
 */
import {serve, type HttpBindings} from '@hono/node-server';
import {Hono} from 'hono';
import {cors} from 'hono/cors';
import {createFakeBackend} from '.';
import {TransportFailure} from './switches';

const {switches, handleRequest} = createFakeBackend();
const app = new Hono<{Bindings: HttpBindings}>().use(cors());

app.put('/_switches', async context => {
  const {latencyMs = 0, isOffline = false, failure} = await context.req.json();
  Object.assign(switches, {latencyMs, isOffline});
  switches.clearRules();
  if (failure) {
    switches.failRequests(failure.route, failure.kind, failure.count);
  }
  return context.body(null, 204);
});

app.all('*', async context => {
  try {
    return await handleRequest(context.req.raw);
  } catch (error) {
    if (!(error instanceof TransportFailure)) {
      throw error;
    }
    if (error.kind === 'unreachable') {
      context.env.incoming.socket.destroy();
    }
    return new Promise<never>(() => {});
  }
});

serve(
  {
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: Number(process.env.API_PORT ?? 8000),
  },
  ({port}) => console.log(`Fake backend: http://127.0.0.1:${port}`),
);
