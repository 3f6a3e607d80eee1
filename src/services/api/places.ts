import type {Place} from '../../types/search';
import type {ApiClient} from './client';

export function searchPlaces(api: ApiClient, q: string, signal?: AbortSignal) {
  return api<Place[]>({url: '/places/search', params: {q}, signal});
}
