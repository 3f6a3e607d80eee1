import {useState} from 'react';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import type {ImportDetail} from '../../types/import';
import {describeSkip} from './importTexts';

const COLLAPSED_ROW_COUNT = 3;
const TABLE_NAME_PATTERN = /\.(csv|tsv|txt)$/i;

export function SkippedFeatures({detail}: {detail: ImportDetail}) {
  const {fileName, skippedCount, skippedFeatures} = detail;
  const {formatNumber} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (skippedCount === 0) {
    return null;
  }
  const shownFeatures = isExpanded
    ? skippedFeatures
    : skippedFeatures.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = skippedFeatures.length - shownFeatures.length;
  const noun = TABLE_NAME_PATTERN.test(fileName) ? 'Row' : 'No.';
  return (
    <RowGroup
      title={`Skipped · ${formatNumber(skippedCount)}`}
      footer={
        isExpanded && skippedCount > skippedFeatures.length
          ? `These are the first ${formatNumber(skippedFeatures.length)}.`
          : undefined
      }>
      {shownFeatures.map((feature, index) => (
        <ListRow
          key={index}
          title={[`${noun} ${feature.number}`, feature.name]
            .filter(Boolean)
            .join(' · ')}
          subtitle={describeSkip(feature)}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${formatNumber(hiddenCount)} more`}
          icon="expand-more"
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
