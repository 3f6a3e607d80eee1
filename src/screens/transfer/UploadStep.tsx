import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useFormatters} from '../../hooks/useFormatters';
import {useImportUpload} from '../../hooks/useImportUpload';
import {useDevice} from '../../hooks/useRuntime';
import {hasErrorCode} from '../../services/api/apiError';
import {getErrorMessage} from '../../services/api/errorMessages';
import type {ImportFile} from '../../types/import';
import {FailureStep} from './FailureStep';
import {ImportStep} from './ImportStep';
import {ProgressStep} from './ProgressStep';

const MAX_FILE_BYTES = 50 * 1024 * 1024;
const UNFINISHED_LIMIT_MESSAGE =
  'You have too many unfinished imports. Finish or discard some first.';

interface UploadStepProps {
  importId: string;
  file: ImportFile;
  onUploaded(): void;
}

export function UploadStep(props: UploadStepProps) {
  const {files} = useDevice();
  const {path, sizeBytes} = props.file;
  useEffect(() => () => void files.removePath(path), [files, path]);
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) {
    return <FailureStep code={sizeBytes === 0 ? 'empty' : 'too_large'} />;
  }
  return <ImportUpload {...props} />;
}

function ImportUpload({importId, file, onUploaded}: UploadStepProps) {
  const navigation = useNavigation();
  const {formatFileSize} = useFormatters();
  const {fraction, error, isSuccess, retryUpload} = useImportUpload(
    importId,
    file,
  );
  useEffect(() => {
    if (isSuccess) {
      onUploaded();
    }
  }, [isSuccess, onUploaded]);

  if (hasErrorCode(error, 'payload_too_large')) {
    return <FailureStep code="too_large" />;
  }
  if (error) {
    return (
      <ImportStep>
        <EmptyState
          icon={hasErrorCode(error, 'offline') ? 'cloud-off' : 'error-outline'}
          title="Couldn't send the file"
          message={
            hasErrorCode(error, 'rate_limited')
              ? UNFINISHED_LIMIT_MESSAGE
              : getErrorMessage(error)
          }
          action={{label: 'Retry', icon: 'refresh', onPress: retryUpload}}
        />
      </ImportStep>
    );
  }
  return (
    <ProgressStep
      title="Sending the file"
      message={`${Math.round(fraction * 100)}% of ${formatFileSize(file.sizeBytes)}`}
      fraction={fraction}
      footer={
        <Button label="Cancel" variant="outline" onPress={navigation.goBack} />
      }
    />
  );
}
