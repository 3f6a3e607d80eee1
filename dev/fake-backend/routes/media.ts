import type {Context, Hono} from 'hono';
import {createHash, randomUUID} from 'node:crypto';
import type {Media, MediaKind} from '../../../src/types/media';
import {createValidationError, requireFound} from '../errors';
import {claimId} from '../idempotency';
import {findReadableMedia} from '../mediaReferences';
import type {State} from '../state';
import {getCallerId} from '../tokens';

export interface MediaRecord {
  media: Media;
  ownerId: string;
  bytes: ArrayBuffer;
  wasReferenced: boolean;
}

const VISUAL_KINDS = ['image', 'video'] as const;

/** Unlike the server, the fake believes the part's type, and decodes nothing. */
function describeUpload(
  id: string,
  file: File,
  fileName: string,
  declaredKind: MediaKind | undefined,
): Media {
  const detectedKind =
    VISUAL_KINDS.find(kind => file.type.startsWith(`${kind}/`)) ?? 'file';
  const kind = declaredKind ?? detectedKind;
  if (kind !== 'file' && kind !== detectedKind) {
    const noun = kind === 'image' ? 'photo' : 'video';
    throw createValidationError('file', `This isn't a ${noun}.`);
  }
  return {
    id,
    kind,
    fileName,
    mime: file.type,
    sizeBytes: file.size,
    width: kind === 'file' ? null : 800,
    height: kind === 'file' ? null : 600,
    durationSec: kind === 'video' ? 5 : null,
  };
}

export function addMediaRoutes(app: Hono, state: State): void {
  app.post('/media', async context => {
    const ownerId = getCallerId(state, context);
    const form = await context.req.parseBody();
    const file = form.file as File;
    const media = describeUpload(
      String(form.id ?? randomUUID()),
      file,
      String(form.fileName ?? file.name),
      context.req.query('kind') as MediaKind | undefined,
    );
    const bytes = await file.arrayBuffer();
    const sha256 = createHash('sha256')
      .update(Buffer.from(bytes))
      .digest('hex');
    const request = {id: media.id, sha256};
    if (!claimId(state, state.media, ownerId, request)) {
      state.media.set(media.id, {media, ownerId, bytes, wasReferenced: false});
    }
    return context.json(media, 201);
  });

  app.get('/media', context => {
    const userId = getCallerId(state, context);
    const items = (context.req.queries('id') ?? []).flatMap(
      id => findReadableMedia(state, userId, id)?.media ?? [],
    );
    return context.json({items});
  });

  function sendBytes(context: Context) {
    const userId = getCallerId(state, context);
    const {bytes, media} = requireFound(
      findReadableMedia(state, userId, context.req.param('id')!),
    );
    return context.body(bytes, 200, {'Content-Type': media.mime});
  }

  app.get('/media/:id', sendBytes);
  app.get('/media/:id/thumbnail', sendBytes);
}
