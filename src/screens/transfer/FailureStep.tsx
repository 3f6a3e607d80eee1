import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useStartImport} from '../../hooks/useImportUpload';
import type {ImportDetail} from '../../types/import';
import {ImportStep} from './ImportStep';
import {FAILURE_TEXTS, type FailureCode} from './importTexts';
import {SkippedFeatures} from './SkippedFeatures';

interface FailureStepProps {
  code: FailureCode;
  /** Absent when the phone refused the file before sending it. */
  detail?: ImportDetail;
}

export function FailureStep({code, detail}: FailureStepProps) {
  const startImport = useStartImport();
  const [title, message] = FAILURE_TEXTS[code];
  return (
    <ImportStep
      footer={
        <Button
          label="Choose another file"
          icon="upload-file"
          isBusy={startImport.isPending}
          onPress={startImport.mutate}
        />
      }>
      <EmptyState icon="error-outline" title={title} message={message} />
      {detail && <SkippedFeatures detail={detail} />}
    </ImportStep>
  );
}
