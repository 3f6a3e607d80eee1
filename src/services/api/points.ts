import type {PointCreate, PointDetail, PointUpdate} from '../../types/api';
import type {ApiClient} from './client';

export function createPoint(api: ApiClient, point: PointCreate) {
  return api<PointDetail>({method: 'POST', url: '/points', data: point});
}

export function fetchPoint(api: ApiClient, pointId: string) {
  return api<PointDetail>({url: `/points/${pointId}`});
}

export function updatePoint(
  api: ApiClient,
  pointId: string,
  changes: PointUpdate,
) {
  return api<PointDetail>({
    method: 'PATCH',
    url: `/points/${pointId}`,
    data: changes,
  });
}

export function deletePoint(api: ApiClient, pointId: string) {
  return api({method: 'DELETE', url: `/points/${pointId}`});
}
