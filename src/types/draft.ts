import type {PointFormValues} from '../utils/pointForm';
import type {Point} from './api';

/** The version of a point that an edit started from. */
export type EditBase = Pick<
  Point,
  'id' | 'kind' | 'version' | 'name' | 'fields'
>;

/** An unsent edit. Its id is the point's. */
export interface EditDraft {
  kind: 'edit';
  id: string;
  updatedAt: number;
  base: EditBase;
  values: PointFormValues;
  editedFieldIds: string[];
}

export type Draft = EditDraft;
