import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';
import {getUserPath} from '../services/files/userPaths';
import {showErrorToast} from '../services/toast';
import type {ImportDetail, ImportFile} from '../types/import';
import {useStoreImport} from './useImports';
import {useDevice} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Opens the document picker, and then the import screen with the chosen file. */
export function useStartImport() {
  const navigation = useNavigation();
  const {userId} = useWorkspace();
  const {files, pickers} = useDevice();
  return useMutation({
    async mutationFn() {
      const [pickedFile] = await pickers.pickDocuments({isMultiple: false});
      if (pickedFile) {
        const importId = randomUUID();
        const {path, sizeBytes} = await files.moveFile(
          pickedFile.uri,
          getUserPath('cache', userId, 'imports', importId),
        );
        const file = {path, sizeBytes, fileName: pickedFile.fileName};
        navigation.navigate('Import', {importId, file});
      }
    },
    onError: error => showErrorToast(error),
  });
}

/** Uploads `file` while the caller is mounted. A retry repeats `importId`, so it creates nothing twice. */
export function useImportUpload(importId: string, file: ImportFile) {
  const {fileTransfers} = useWorkspace();
  const storeImport = useStoreImport();
  const [fraction, setFraction] = useState(0);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const {mutate, error, isSuccess} = useMutation({
    mutationFn: (signal: AbortSignal) =>
      fileTransfers.uploadFile<ImportDetail>({
        url: '/imports',
        path: file.path,
        parameters: {id: importId, fileName: file.fileName},
        signal,
        onProgress: setFraction,
      }),
    onSuccess: storeImport,
  });

  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate, attemptNumber]);

  function retryUpload() {
    setFraction(0);
    setAttemptNumber(attemptNumber + 1);
  }

  return {fraction, error, isSuccess, retryUpload};
}
