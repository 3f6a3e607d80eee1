import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {ListRow} from '../../components/ListRow';
import {BAR_MAX_FONT_SCALE} from '../../styles/theme';
import type {ImportDetail} from '../../types/import';

interface NameColumnChoiceProps {
  detail: ImportDetail;
  /** Null numbers the points. */
  nameColumn: string | null;
  onChange(nameColumn: string | null): void;
}

/** Shows the column that names the points, and expands to the list of all columns. */
export function NameColumnChoice({
  detail,
  nameColumn,
  onChange,
}: NameColumnChoiceProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const kind = detail.areaCount > 0 ? 'Area' : 'Spot';
  const numbering = {
    value: null,
    title: 'Numbers',
    subtitle: `${kind} 1, ${kind} 2, ${kind} 3`,
  };
  const choices = [
    ...detail.columns.map(({label, examples}) => ({
      value: label,
      title: label,
      subtitle: examples.join(', '),
    })),
    numbering,
  ];
  const {title, subtitle} =
    choices.find(({value}) => value === nameColumn) ?? numbering;
  return (
    <RowGroup title="Name the points by">
      {isExpanded ? (
        choices.map(({value, ...texts}) => (
          <ChoiceRow
            key={value}
            {...texts}
            role="radio"
            isChecked={value === nameColumn}
            onPress={() => {
              onChange(value);
              setIsExpanded(false);
            }}
          />
        ))
      ) : (
        <ListRow
          title={title}
          subtitle={subtitle}
          icon="label-outline"
          hasChevron={false}
          trailing={
            <AppText
              variant="bodyStrong"
              color="primary"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              Change
            </AppText>
          }
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
