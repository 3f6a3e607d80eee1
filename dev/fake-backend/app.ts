import {Hono} from 'hono';
import {HttpError} from './errors';
import {deleteReleasedMedia} from './mediaReferences';
import {addAccountRoutes} from './routes/accounts';
import {addAuthRoutes} from './routes/auth';
import {addCommentRoutes} from './routes/comments';
import {addExportRoutes} from './routes/exports';
import {addFriendshipRoutes} from './routes/friendships';
import {addGroupRoutes} from './routes/groups';
import {addHistoryRoutes} from './routes/history';
import {addImportRoutes} from './routes/imports';
import {addMediaRoutes} from './routes/media';
import {addPasswordRoutes} from './routes/passwords';
import {addPlaceRoutes} from './routes/places';
import {addPointRoutes} from './routes/points';
import {addPostRoutes} from './routes/posts';
import {addShareRoutes} from './routes/shares';
import {addSsoRoutes} from './routes/sso';
import {addSyncRoutes} from './routes/sync';
import {addTrackRoutes} from './routes/tracks';
import {addUserRoutes} from './routes/users';
import type {State} from './state';

export function createApp(state: State): Hono {
  const app = new Hono();
  app.use(async (_context, next) => {
    await next();
    deleteReleasedMedia(state);
  });
  app.get('/health', context => context.json({status: 'ok'}));
  addAuthRoutes(app, state);
  addPasswordRoutes(app, state);
  addSsoRoutes(app, state);
  addUserRoutes(app, state);
  addAccountRoutes(app, state);
  addFriendshipRoutes(app, state);
  addGroupRoutes(app, state);
  addHistoryRoutes(app, state);
  addImportRoutes(app, state);
  addExportRoutes(app, state);
  addMediaRoutes(app, state);
  addPlaceRoutes(app, state);
  addPointRoutes(app, state);
  addPostRoutes(app, state);
  addCommentRoutes(app, state);
  addShareRoutes(app, state);
  addSyncRoutes(app, state);
  addTrackRoutes(app, state);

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
