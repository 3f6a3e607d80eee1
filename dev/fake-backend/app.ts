import {Hono} from 'hono';
import {HttpError} from './errors';
import {addAuthRoutes} from './routes/auth';
import {addUserRoutes} from './routes/users';
import type {State} from './state';

export function createApp(state: State): Hono {
  const app = new Hono();
  app.get('/health', context => context.json({status: 'ok'}));
  addAuthRoutes(app, state);
  addUserRoutes(app, state);

  app.notFound(context =>
    context.json({code: 'not_found', message: 'No such route.'}, 404),
  );
  app.onError((error, context) => {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const {code, message, fieldErrors, status} = error;
    return context.json({code, message, fieldErrors}, status);
  });
  return app;
}
