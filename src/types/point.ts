import type {Point, Role} from './api';

/** A point's text as search compares it. */
export interface PointSearchKeys {
  name: string;
  /** One line per field, so that one comparison covers all of them. */
  values: string;
  /** The values of the date fields, which also match as the locale shows them. */
  dates: string[];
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
