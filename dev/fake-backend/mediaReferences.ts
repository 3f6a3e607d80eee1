import type {Point, PointField} from '../../src/types/api';
import type {MediaKind} from '../../src/types/media';
import {findRole} from './access';
import {createValidationError} from './errors';
import type {MediaRecord} from './routes/media';
import type {State} from './state';

/** Media ids and the point whose viewers can read them. An avatar has no point. */
interface Reference {
  mediaIds: string[];
  point: Point | null;
}

function getFieldMediaIds({value}: PointField): string[] {
  return Array.isArray(value) ? value : [];
}

function listReferences(state: State, mediaId: string): Reference[] {
  const references: Reference[] = [
    ...[...state.points.values()].map(({point}) => ({
      mediaIds: point.fields.flatMap(getFieldMediaIds),
      point,
    })),
    ...[...state.posts.values()].flatMap(({mediaIds, pointId}) => {
      const point = state.points.get(pointId)?.point;
      return point ? [{mediaIds, point}] : [];
    }),
    ...[...state.users.values()].map(({avatarMediaId}) => ({
      mediaIds: avatarMediaId ? [avatarMediaId] : [],
      point: null,
    })),
  ];
  return references.filter(({mediaIds}) => mediaIds.includes(mediaId));
}

/** Deletes the media whose last reference has gone. It runs after each request. */
export function deleteReleasedMedia(state: State): void {
  for (const record of state.media.values()) {
    if (listReferences(state, record.media.id).length > 0) {
      record.wasReferenced = true;
    } else if (record.wasReferenced) {
      state.media.delete(record.media.id);
    }
  }
}

export function findReadableMedia(
  state: State,
  userId: string,
  mediaId: string,
): MediaRecord | undefined {
  const record = state.media.get(mediaId);
  const hasVisibleReference = listReferences(state, mediaId).some(
    ({point}) => !point || findRole(state, userId, point),
  );
  return record?.ownerId === userId || hasVisibleReference ? record : undefined;
}

interface Selection {
  errorPath: string;
  mediaIds: string[];
  allowedKinds: MediaKind[];
  pointId: string | null;
}

/** Answers 422 unless each id is the user's upload or is referenced from the point already. */
export function checkMediaSelection(
  state: State,
  userId: string,
  {errorPath, mediaIds, allowedKinds, pointId}: Selection,
): void {
  for (const mediaId of mediaIds) {
    const record = state.media.get(mediaId);
    const isOnPoint = listReferences(state, mediaId).some(
      ({point}) => point?.id === pointId,
    );
    if (!record || (record.ownerId !== userId && !isOnPoint)) {
      const message = 'A file is no longer available. Add it again.';
      throw createValidationError(errorPath, message);
    }
    if (!allowedKinds.includes(record.media.kind)) {
      const message = "This kind of file can't be added here.";
      throw createValidationError(errorPath, message);
    }
  }
}

export function checkFieldMedia(
  state: State,
  userId: string,
  pointId: string,
  sentFields: PointField[] = [],
): void {
  sentFields.forEach((field, index) =>
    checkMediaSelection(state, userId, {
      errorPath: `fields.${index}.value`,
      mediaIds: getFieldMediaIds(field),
      allowedKinds: [field.type as MediaKind],
      pointId,
    }),
  );
}
