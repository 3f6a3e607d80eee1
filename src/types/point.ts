import type {Point, Role} from './api';

/** A point's text as search compares it. `values` is parallel to the point's `fields`. */
export interface PointSearchKeys {
  name: string;
  values: string[];
}

/** A point as the phone holds it, with the signed-in user's role. */
export type CachedPoint = Point & {role: Role; searchKeys: PointSearchKeys};

export type OwnerColor = 'green' | 'amber' | 'blue' | 'rose' | 'teal' | 'rust';

export interface CachedOwner {
  id: string;
  displayName: string;
  color: OwnerColor;
  /** The cursor of the last stored page; null before the first one. */
  syncCursor: string | null;
  /** True between the first and the last page of a reset. */
  isResetPending: boolean;
}
