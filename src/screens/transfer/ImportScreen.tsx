import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ErrorBanner} from '../../components/Banner';
import {ErrorState} from '../../components/EmptyState';
import {OverflowMenu} from '../../components/OverflowMenu';
import {Screen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {useFormatters} from '../../hooks/useFormatters';
import {useDiscardImport, useImport} from '../../hooks/useImports';
import type {ImportDetail} from '../../types/import';
import type {AppScreenProps} from '../../types/navigation';
import {CommittedStep} from './CommittedStep';
import {FailureStep} from './FailureStep';
import {ImportStep} from './ImportStep';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {QuestionStep} from './QuestionStep';
import {UploadStep} from './UploadStep';

export function ImportScreen({route, navigation}: AppScreenProps<'Import'>) {
  const {importId, file} = route.params;
  const forgetFile = useCallback(
    () => navigation.setParams({file: undefined}),
    [navigation],
  );
  if (!file) {
    return <UploadedImport key={importId} importId={importId} />;
  }
  return (
    <Screen header={<DetailHeader title={file.fileName} />}>
      <UploadStep
        key={importId}
        importId={importId}
        file={file}
        onUploaded={forgetFile}
      />
    </Screen>
  );
}

function UploadedImport({importId}: {importId: string}) {
  const navigation = useNavigation();
  const {data: detail, error, refetch} = useImport(importId);
  const discard = useDiscardImport(importId);
  const canDiscard = detail && (!detail.isConfirmed || detail.failure);
  const discardAction = {
    label: 'Discard this import',
    icon: 'delete-outline' as const,
    isDestructive: true,
    onPress: () =>
      discard.mutate(undefined, {onSuccess: () => navigation.goBack()}),
  };
  const menu = (
    <OverflowMenu
      accessibilityLabel="Import options"
      actions={canDiscard ? [discardAction] : []}
    />
  );
  return (
    <Screen
      header={
        <DetailHeader title={detail?.fileName ?? 'Import'} action={menu} />
      }>
      {detail ? (
        <CurrentStep detail={detail} pollError={error} />
      ) : (
        <ImportStep>
          {error ? (
            <ErrorState error={error} onRetry={() => refetch()} />
          ) : (
            <>
              <SkeletonBlock height={240} />
              <SkeletonRows rowCount={3} />
            </>
          )}
        </ImportStep>
      )}
    </Screen>
  );
}

function CurrentStep({
  detail,
  pollError,
}: {
  detail: ImportDetail;
  pollError: unknown;
}) {
  const {formatCount} = useFormatters();
  if (detail.failure) {
    return <FailureStep code={detail.failure} detail={detail} />;
  }
  if (detail.question) {
    return <QuestionStep detail={detail} question={detail.question} />;
  }
  if (detail.status === 'ready') {
    return <PreviewStep detail={detail} />;
  }
  if (detail.status === 'committed') {
    return <CommittedStep detail={detail} />;
  }
  return (
    <ProgressStep
      title={
        detail.isConfirmed
          ? `Adding ${formatCount(detail.pointCount, 'point')}`
          : 'Reading the file'
      }
      message="You can leave. It carries on under Import and export in your profile."
      footer={pollError ? <ErrorBanner error={pollError} /> : undefined}
    />
  );
}
