import type {Sketch} from '../store/sketchStore';
import type {PointCreate, PointDetail} from '../types/api';
import {areValuesEqual} from '../utils/pointChanges';
import {hasErrorCode} from './api/apiError';
import {createPoint} from './api/points';
import {PointConflictError, savePointChanges} from './pointWrites';
import type {Workspace} from './workspace';

type Geometry = PointCreate['geometry'];

/** Creates the sketch's point exactly once, however often this is retried. */
export async function createSketchedPoint(
  workspace: Workspace,
  sketch: Sketch,
  content: {name: string; geometry: Geometry},
): Promise<void> {
  const {api, pointCache, sketchStore} = workspace;
  const setSentBody = (sentBody: Sketch['sentBody']) =>
    sketchStore.setState(state =>
      state.sketch?.pointId === sketch.pointId
        ? {sketch: {...state.sketch, sentBody}}
        : state,
    );
  const body = sketch.sentBody ?? {id: sketch.pointId, ...content, fields: []};
  setSentBody(body);
  let point: PointDetail;
  try {
    point = await createPoint(api, body);
  } catch (error) {
    if (hasErrorCode(error, 'offline')) {
      setSentBody(sketch.sentBody);
    } else if (hasErrorCode(error, 'validation_failed')) {
      setSentBody(null);
      // The rejected body was an earlier one, so `content` may be valid.
      if (sketch.sentBody) {
        const unsentSketch = {...sketch, sentBody: null};
        return createSketchedPoint(workspace, unsentSketch, content);
      }
    }
    throw error;
  }
  await pointCache.storePoint(point);
  if (
    !areValuesEqual(
      [body.name, body.geometry],
      [content.name, content.geometry],
    )
  ) {
    await savePointChanges(workspace, point.id, {
      ...content,
      version: point.version,
    });
  }
}

/**
 * Saves a changed shape over edits to the point's items. Over another change
 * of the shape it saves only when `confirmOverwrite` agrees, and returns
 * false otherwise.
 */
export async function saveSketchedGeometry(
  workspace: Workspace,
  {
    pointId,
    original,
  }: {pointId: string; original: NonNullable<Sketch['original']>},
  geometry: Geometry,
  confirmOverwrite: () => Promise<boolean>,
): Promise<boolean> {
  try {
    await savePointChanges(workspace, pointId, {
      geometry,
      version: original.version,
    });
  } catch (error) {
    if (!(error instanceof PointConflictError)) {
      throw error;
    }
    const {version, geometry: currentGeometry} = error.currentPoint;
    const isExpectedGeometry = [original.geometry, geometry].some(expected =>
      areValuesEqual(expected, currentGeometry),
    );
    if (!isExpectedGeometry && !(await confirmOverwrite())) {
      return false;
    }
    await savePointChanges(workspace, pointId, {geometry, version});
  }
  return true;
}
