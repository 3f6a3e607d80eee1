import type {Point} from '../types/api';
import type {IconName} from './Icon';

export const POINT_ICONS: Record<Point['kind'], IconName> = {
  area: 'pentagon',
  spot: 'place',
};
