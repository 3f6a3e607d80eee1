import {useMutation} from '@tanstack/react-query';
import {format} from 'date-fns/format';
import {describeExport} from '../services/api/exports';
import {getUserPath} from '../services/files/userPaths';
import {showErrorToast} from '../services/toast';
import type {ExportKind} from '../types/import';
import {useFormatters} from './useFormatters';
import {useDevice} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Downloads an export and opens the share sheet with it. */
export function useExport() {
  const {userId, fileTransfers} = useWorkspace();
  const {sharing} = useDevice();
  const {decimalSeparator} = useFormatters();
  const mutation = useMutation({
    async mutationFn(kind: ExportKind) {
      const today = format(new Date(), 'yyyy-MM-dd');
      const {url, fileName, mime} = describeExport(
        kind,
        decimalSeparator,
        today,
      );
      const path = getUserPath('cache', userId, 'exports', fileName);
      await fileTransfers.downloadFile({url, path});
      await sharing.shareFile(path, mime);
    },
    onError: (error, kind): void =>
      showErrorToast(error, () => mutation.mutate(kind)),
  });
  return mutation;
}
