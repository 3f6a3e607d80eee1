import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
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
      <ImportTotals detail={detail} />
      {detail.columns.length > 0 && (
        <NameColumnChoice
          detail={detail}
          nameColumn={nameColumn}
          onChange={setNameColumn}
        />
      )}
      {hasAnswers && (
        <RowGroup title="Your answers">
          <ListRow
            title="Answer again"
            subtitle={
              options.coordinateSystem
                ? `Placed with ${detail.coordinateSystemName}`
                : 'If a position or a value looks wrong'
            }
            icon="help-outline"
            disabled={replaceOptions.isPending || commit.isPending}
            onPress={() => replaceOptions.mutate({})}
          />
        </RowGroup>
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
