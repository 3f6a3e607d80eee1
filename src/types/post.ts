import type {Schemas} from './api';
import type {LatLng} from './geometry';

export type Post = Schemas['Post'];
export type PostCreate = Schemas['PostCreate'];
export type Comment = Schemas['Comment'];
export type CommentCreate = Schemas['CommentCreate'];

export interface PointTarget {
  type: 'point';
  pointId: string;
}

export interface NewSpotTarget {
  type: 'newSpot';
  source: 'location' | 'mapCenter';
  position: LatLng;
  shareWithUserId: string | null;
}

/** What a post is attached to. */
export type PostTarget = PointTarget | NewSpotTarget;
