import type {Schemas} from '../../types/api';
import type {ApiClient} from './client';

export function fetchPointHistory(
  api: ApiClient,
  pointId: string,
  cursor: string | null,
) {
  return api<Schemas['PointChangePage']>({
    url: `/points/${pointId}/history`,
    params: {cursor},
  });
}
