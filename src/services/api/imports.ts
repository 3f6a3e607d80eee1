import type {Page, Schemas} from '../../types/api';
import type {
  ImportDetail,
  ImportOptions,
  ImportSummary,
  UndoResult,
} from '../../types/import';
import {BULK_REQUEST_TIMEOUT_MS, type ApiClient} from './client';

const RECENT_IMPORT_COUNT = 10;

export async function fetchRecentImports(api: ApiClient) {
  const params = {limit: RECENT_IMPORT_COUNT};
  return (await api<Page<ImportSummary>>({url: '/imports', params})).items;
}

export function fetchImport(api: ApiClient, importId: string) {
  return api<ImportDetail>({url: `/imports/${importId}`});
}

export function replaceImportOptions(
  api: ApiClient,
  importId: string,
  options: ImportOptions,
) {
  const url = `/imports/${importId}/options`;
  return api<ImportDetail>({method: 'PUT', url, data: options});
}

export function commitImport(
  api: ApiClient,
  importId: string,
  body: Schemas['ImportCommit'],
) {
  const url = `/imports/${importId}/commit`;
  return api<ImportDetail>({method: 'POST', url, data: body});
}

export function undoImport(api: ApiClient, importId: string) {
  const url = `/imports/${importId}/undo`;
  return api<UndoResult>({
    method: 'POST',
    url,
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
}

export function discardImport(api: ApiClient, importId: string) {
  return api({method: 'DELETE', url: `/imports/${importId}`});
}

export async function searchCoordinateSystems(
  api: ApiClient,
  q: string,
  [x, y]: [number, number],
) {
  const {items} = await api<Schemas['CoordinateSystemList']>({
    url: '/coordinate-systems',
    params: {q, x, y},
  });
  return items;
}
