import {useMutation} from '@tanstack/react-query';
import {
  createSketchedPoint,
  saveSketchedGeometry,
} from '../services/sketchWrites';
import {showToast} from '../services/toast';
import type {Sketch} from '../store/sketchStore';
import type {PointCreate} from '../types/api';
import {useDialogs} from './useDialogs';
import {useMapActions, useSetOwnerShown} from './useMap';
import {useSketchActions} from './useSketch';
import {useWorkspace} from './useWorkspace';

/** Saves the sketch, then closes it and opens its point. Only a new point uses `name`. */
export function useSketchSaving(sketch: Sketch) {
  const workspace = useWorkspace();
  const {confirmAction} = useDialogs();
  const {openSheet} = useMapActions();
  const setOwnerShown = useSetOwnerShown();
  const {closeSketch} = useSketchActions();
  const {pointId, original} = sketch;

  const confirmOverwrite = () =>
    confirmAction({
      title: 'Changed on another phone',
      message: 'This point was moved or redrawn while you were editing it.',
      confirmLabel: 'Overwrite',
      cancelLabel: 'Keep editing',
    });

  return useMutation({
    async mutationFn(content: Pick<PointCreate, 'name' | 'geometry'>) {
      if (original) {
        const isSaved = await saveSketchedGeometry(
          workspace,
          {pointId, original},
          content.geometry,
          confirmOverwrite,
        );
        if (!isSaved) {
          return;
        }
      } else {
        await createSketchedPoint(workspace, sketch, content);
      }
      // During a slow request the user may have started another sketch.
      if (workspace.sketchStore.getState().sketch?.pointId === pointId) {
        closeSketch();
        setOwnerShown(workspace.userId, true);
        openSheet({type: 'point', pointId});
      }
      showToast('Saved');
    },
  });
}
