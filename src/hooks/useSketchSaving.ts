import {useMutation} from '@tanstack/react-query';
import {
  createSketchedPoint,
  saveSketchedGeometry,
} from '../services/sketchWrites';
import {showToast} from '../services/toast';
import type {Sketch} from '../store/sketchStore';
import type {PointCreate} from '../types/api';
import {createAreaGeometry, roundPosition} from '../utils/sketch/outline';
import {useDialogs} from './useDialogs';
import {useMapActions} from './useMap';
import {useSketchActions} from './useSketch';
import {useWorkspace} from './useWorkspace';

/** Saves the sketch, then closes it and opens its point. Only a new point needs a name. */
export function useSketchSaving(sketch: Sketch) {
  const workspace = useWorkspace();
  const {confirmAction} = useDialogs();
  const {getMapCenter, openSheet} = useMapActions();
  const {closeSketch} = useSketchActions();
  const {pointId, original} = sketch;

  function getGeometry(): PointCreate['geometry'] {
    if (sketch.tool !== 'place') {
      return createAreaGeometry(sketch.outline);
    }
    const {lat, lng} = roundPosition(getMapCenter()!);
    return {type: 'Point', coordinates: [lng, lat]};
  }

  const confirmOverwrite = () =>
    confirmAction({
      title: 'Changed on another phone',
      message: 'This point was moved or redrawn while you were editing it.',
      confirmLabel: 'Overwrite',
      cancelLabel: 'Keep editing',
    });

  return useMutation({
    async mutationFn(name: string) {
      const geometry = getGeometry();
      if (original) {
        const target = {pointId, original};
        if (
          !(await saveSketchedGeometry(
            workspace,
            target,
            geometry,
            confirmOverwrite,
          ))
        ) {
          return;
        }
      } else {
        await createSketchedPoint(workspace, sketch, {name, geometry});
      }
      closeSketch();
      openSheet({type: 'point', pointId});
      showToast('Saved');
    },
  });
}
