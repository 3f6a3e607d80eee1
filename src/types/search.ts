import type {PointField, Schemas} from './api';
import type {CachedPoint} from './point';

export type Place = Schemas['Place'];

export interface SearchScopes {
  textScope: 'name' | 'values' | 'both';
  ownerScope: 'mine' | 'shared' | 'all';
}

export interface PointMatch {
  point: CachedPoint;
  /** The first field whose value matches; absent when the name matches. */
  field?: PointField;
}
