import {object, string} from 'yup';
import type {TileSource} from '../../types/tiles';
import {normalizeText} from '../text';
import {createTextSchema} from '../validation';
import {findTemplateError} from './tileTemplate';

const MAX_TILE_ZOOM = 22;
const ZOOM_MESSAGE = `Enter a whole number from 0 to ${MAX_TILE_ZOOM}.`;

export type LayerFormValues = Record<keyof TileSource, string>;

function isZoomLevel(text = ''): boolean {
  return /^\d{1,2}$/.test(text.trim()) && Number(text) <= MAX_TILE_ZOOM;
}

const zoomSchema = string().test('zoom', ZOOM_MESSAGE, isZoomLevel);

export const layerFormSchema = object({
  name: createTextSchema({
    maxLength: 80,
    requiredMessage: 'Enter a name for the layer.',
  }),
  urlTemplate: string().test((text = '', context) => {
    const message = findTemplateError(text);
    // A function keeps yup from reading the user's text as a message template.
    return message ? context.createError({message: () => message}) : true;
  }),
  attribution: createTextSchema({maxLength: 120}),
  minZoom: zoomSchema,
  maxZoom: zoomSchema.test(
    'order',
    "This can't be below the lowest zoom.",
    (text, {parent}) =>
      !isZoomLevel(text) ||
      !isZoomLevel(parent.minZoom) ||
      Number(text) >= Number(parent.minZoom),
  ),
});

export function toLayerFormValues(source?: TileSource): LayerFormValues {
  return {
    name: source?.name ?? '',
    urlTemplate: source?.urlTemplate ?? '',
    attribution: source?.attribution ?? '',
    minZoom: String(source?.minZoom ?? 0),
    maxZoom: String(source?.maxZoom ?? MAX_TILE_ZOOM),
  };
}

export function toTileSource(values: LayerFormValues): TileSource {
  return {
    name: normalizeText(values.name),
    urlTemplate: values.urlTemplate.trim(),
    attribution: normalizeText(values.attribution),
    minZoom: Number(values.minZoom),
    maxZoom: Number(values.maxZoom),
  };
}

/** True when `values` name tiles that can be requested, whatever the name and attribution. */
export function isPreviewable(values: LayerFormValues): boolean {
  return layerFormSchema
    .pick(['urlTemplate', 'minZoom', 'maxZoom'])
    .isValidSync(values);
}
