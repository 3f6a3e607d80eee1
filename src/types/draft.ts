import type {PointFormValues} from '../utils/pointForm';
import type {Point} from './api';
import type {Attachment} from './media';
import type {PostCreate, PostTarget} from './post';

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

/** An unsent post. */
export interface PostDraft {
  kind: 'post';
  id: string;
  updatedAt: number;
  caption: string;
  attachments: Attachment[];
  target: PostTarget | null;
  /** The create request whose outcome is unknown. A retry repeats it unchanged. */
  sentBody: PostCreate | null;
}

export type Draft = EditDraft | PostDraft;
