import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useFormatters} from '../../../hooks/useFormatters';
import type {EditConflict} from '../../../hooks/usePointEditor';
import {radius, spacing} from '../../../styles/theme';
import {createThemedStyles} from '../../../styles/themeContext';
import {resolveAuthor} from '../../../utils/authors';
import type {ValueConflict} from '../../../utils/pointMerge';
import {formatFieldValue} from '../fields/fieldTypes';

function ConflictCard({label, type, mine, theirs}: ValueConflict) {
  const styles = useStyles();
  const formatters = useFormatters();
  const sides = [
    {caption: 'Theirs', value: theirs},
    {caption: 'Yours', value: mine},
  ];
  return (
    <View style={styles.card}>
      <AppText variant="labelStrong">{label}</AppText>
      <View style={styles.sides}>
        {sides.map(({caption, value}) => (
          <View key={caption} style={styles.side}>
            <AppText variant="label" color="textSecondary">
              {caption}
            </AppText>
            <AppText variant="bodyStrong">
              {value === undefined
                ? 'Deleted'
                : formatFieldValue({type, value}, formatters)}
            </AppText>
          </View>
        ))}
      </View>
      {Array.isArray(mine) && Array.isArray(theirs) && (
        <AppText variant="label" color="textSecondary">
          Overwrite keeps what each of you added.
        </AppText>
      )}
    </View>
  );
}

interface ConflictDialogProps {
  conflict: EditConflict;
  onOverwrite(): void;
  onReload(): void;
  onCancel(): void;
}

export function ConflictDialog({
  conflict: {currentPoint, conflicts},
  onOverwrite,
  onReload,
  onCancel,
}: ConflictDialogProps) {
  const {formatTimeAgo} = useFormatters();
  const author = resolveAuthor(currentPoint.updatedBy).displayName;
  const overlap =
    conflicts.length > 0 ? 'You both changed:' : "Your changes don't overlap.";
  return (
    <Dialog
      title="Changed by someone else"
      message={`${author} saved this ${currentPoint.kind} ${formatTimeAgo(currentPoint.updatedAt)}. ${overlap}`}
      onDismiss={onCancel}
      actions={
        <>
          {' '}
          <Button label="Overwrite" onPress={onOverwrite} />
          <Button label="Reload" variant="outline" onPress={onReload} />
          <Button label="Keep editing" variant="text" onPress={onCancel} />
        </>
      }>
      {conflicts.map((valueConflict, index) => (
        <ConflictCard key={index} {...valueConflict} />
      ))}
      <AppText variant="label" color="textSecondary">
        Overwrite saves your changes and keeps the rest of theirs. Reload
        discards your changes.
      </AppText>
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  sides: {flexDirection: 'row', gap: spacing.md},
  side: {flex: 1},
}));
