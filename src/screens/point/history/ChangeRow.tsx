import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {useDialogs} from '../../../hooks/useDialogs';
import {useFormatters} from '../../../hooks/useFormatters';
import {useUpdatePoint} from '../../../hooks/usePointMutations';
import {showErrorToast, showToast} from '../../../services/toast';
import {spacing} from '../../../styles/theme';
import {createThemedStyles} from '../../../styles/themeContext';
import type {Point} from '../../../types/api';
import {resolveAuthor} from '../../../utils/authors';
import {
  buildRestoreChanges,
  type PointChange,
} from '../../../utils/pointHistory';
import {describeChange} from './describeChange';

export function ChangeRow({
  point,
  change,
}: {
  point: Point;
  change: PointChange;
}) {
  const styles = useStyles();
  const formatters = useFormatters();
  const {confirmAction} = useDialogs();
  const update = useUpdatePoint(point.id);
  const [newFieldId] = useState(randomUUID);
  const author = resolveAuthor(change.author);
  const {title, oldText, newText} = describeChange(change, formatters);
  const restoreChanges = buildRestoreChanges(point, change, newFieldId);

  async function restoreValue(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Restore ${change.label ?? 'the name'}?`,
      message: `It goes back to “${oldText}”. The current value stays in the history.`,
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      update
        .mutateAsync({...restoreChanges, version: point.version})
        .then(() => showToast('Restored'), showErrorToast);
    }
  }

  return (
    <View style={styles.row}>
      <Avatar user={author} size={32} />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {author.displayName} · {formatters.formatDateTime(change.changedAt)}
        </AppText>
        {oldText !== null && (
          <AppText
            aria-label={`Before: ${oldText}`}
            color="textSecondary"
            numberOfLines={4}
            style={styles.oldValue}>
            {oldText}
          </AppText>
        )}
        {newText !== null && (
          <AppText aria-label={`After: ${newText}`} numberOfLines={4}>
            {newText}
          </AppText>
        )}
        {restoreChanges && (
          <Button
            label="Restore this value"
            accessibilityLabel={`Restore this value: ${oldText}`}
            icon="restore"
            variant="text"
            shape="pill"
            isBusy={update.isPending}
            onPress={restoreValue}
            style={styles.restore}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: {flex: 1, gap: 2},
  oldValue: {textDecorationLine: 'line-through'},
  restore: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
}));
