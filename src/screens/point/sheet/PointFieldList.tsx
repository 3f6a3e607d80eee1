import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../styles/theme';
import {createThemedStyles} from '../../../styles/themeContext';
import type {PointField} from '../../../types/api';
import type {CachedPoint} from '../../../types/point';
import {isMediaKind} from '../../../utils/mediaRules';
import {canEditPoint} from '../../../utils/pointRules';
import {formatFieldValue} from '../fields/fieldTypes';
import {MediaValue} from '../fields/MediaValue';
import {TabMessage} from './TabMessage';

function FieldRow({field}: {field: PointField}) {
  const styles = useStyles();
  const formatters = useFormatters();
  const isEmpty = field.value === null;
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary">
        {field.label}
      </AppText>
      {isMediaKind(field.type) && Array.isArray(field.value) ? (
        <MediaValue kind={field.type} mediaIds={field.value} />
      ) : (
        <AppText
          selectable
          variant={isEmpty ? 'body' : 'bodyStrong'}
          color={isEmpty ? 'textSecondary' : 'text'}>
          {formatFieldValue(field, formatters)}
        </AppText>
      )}
    </View>
  );
}

export function PointFieldList({point}: {point: CachedPoint}) {
  if (point.fields.length === 0) {
    return (
      <TabMessage
        icon="notes"
        title="No items yet"
        message={
          canEditPoint(point.role)
            ? 'Tap Edit to add a crop, a date or a note.'
            : "The owner hasn't added any details."
        }
      />
    );
  }
  return point.fields.map(field => <FieldRow key={field.id} field={field} />);
}

const useStyles = createThemedStyles(colors => ({
  row: {
    gap: 2,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
