import {createStore} from 'zustand';
import {ApiError} from './api/apiError';
import {getErrorMessage} from './api/errorMessages';
import {createSketchedPoint} from './sketchWrites';

const GEOMETRY_MESSAGE = 'The outline must enclose an area.';
const content = {name: 'Gate', geometry: {type: 'Point', coordinates: [5, 52]}};
const sketch = {pointId: 'gate', sentBody: null};
const validationError = new ApiError('validation_failed', 'Invalid.', 422, {
  geometry: GEOMETRY_MESSAGE,
});

function createWorkspace(api) {
  return {
    api,
    pointCache: {storePoint: jest.fn()},
    sketchStore: createStore(() => ({sketch})),
  };
}

test("a rejected geometry is explained in the server's words", async () => {
  const workspace = createWorkspace(() => Promise.reject(validationError));

  await expect(
    createSketchedPoint(workspace, sketch, content).catch(getErrorMessage),
  ).resolves.toBe(GEOMETRY_MESSAGE);
});

test('a repeated body that is rejected gives way to the current one', async () => {
  const workspace = createWorkspace(async ({data}) =>
    data.geometry ? data : Promise.reject(validationError),
  );
  const sentBody = {id: 'gate', name: 'Gate', geometry: null};

  await createSketchedPoint(workspace, {...sketch, sentBody}, content);

  expect(workspace.pointCache.storePoint).toHaveBeenCalledWith(
    expect.objectContaining(content),
  );
});

test('a late rejection does not reopen a discarded sketch', async () => {
  const workspace = createWorkspace(() => Promise.reject(validationError));
  const saving = createSketchedPoint(workspace, sketch, content);

  workspace.sketchStore.setState({sketch: null});

  await expect(saving).rejects.toBe(validationError);
  expect(workspace.sketchStore.getState().sketch).toBeNull();
});
