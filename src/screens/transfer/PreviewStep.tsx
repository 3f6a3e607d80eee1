import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useFormatters} from '../../hooks/useFormatters';
import {useCommitImport, useReplaceImportOptions} from '../../hooks/useImports';
import type {ImportDetail} from '../../types/import';
import {ImportStep} from './ImportStep';
import {describeNote} from './importTexts';
import {ImportTotals} from './ImportTotals';
import {NameColumnChoice} from './NameColumnChoice';
import {PreviewMap} from './PreviewMap';
import {SkippedFeatures} from './SkippedFeatures';

export function PreviewStep({detail}: {detail: ImportDetail}) {
  const {id, bbox, outlines, pointCount, options} = detail;
  const formatters = useFormatters();
  const commit = useCommitImport(id);
  const replaceOptions = useReplaceImportOptions(id);
  const [nameColumn, setNameColumn] = useState(detail.nameColumn);
  const hasAnswers = Object.values(options).some(value => value !== null);
  return (
    <ImportStep
      footer={
        <>
          <ErrorBanner error={commit.error ?? replaceOptions.error} />
          <Button
            label={`Import ${formatters.formatCount(pointCount, 'point')}`}
            isBusy={commit.isPending}
            isDisabled={replaceOptions.isPending}
            onPress={() => commit.mutate({nameColumn})}
          />
        </>
      }>
      {bbox && (
        <PreviewMap bounds={bbox} outlines={outlines} pointCount={pointCount} />
      )}
      {hasAnswers && (
        <Banner
          message={
            options.coordinateSystem
              ? `Placed with ${detail.coordinateSystemName}. Wrong place?`
              : 'Read with your answers. Something wrong?'
          }
          icon="help-outline"
          action={{label: 'Go back', onPress: () => replaceOptions.mutate({})}}
        />
      )}
      <ImportTotals detail={detail} />
      {detail.columns.length > 0 && (
        <NameColumnChoice
          detail={detail}
          nameColumn={nameColumn}
          onChange={setNameColumn}
        />
      )}
      {detail.notes.map(note => (
        <Banner
          key={note.kind}
          message={describeNote(note, formatters)}
          icon="info-outline"
        />
      ))}
      <SkippedFeatures detail={detail} />
      <AppText variant="label" color="textSecondary" isCentered>
        Nothing is on your map yet, and you can undo the import afterwards.
      </AppText>
    </ImportStep>
  );
}
