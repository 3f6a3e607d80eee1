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

const EXCERPT_LENGTH = 120;
const EXCERPT_LINE_COUNT = 4;

interface ChangeRowProps {
  point: Point;
  change: PointChange;
  /** The item's label after later renames. */
  currentLabel: string | null;
}

function getExcerpt(text: string): string {
  const lines = text.split('\n', EXCERPT_LINE_COUNT).join('\n');
  const excerpt = Array.from(lines).slice(0, EXCERPT_LENGTH).join('');
  return excerpt === text ? text : `${excerpt}…`;
}

export function ChangeRow({point, change, currentLabel}: ChangeRowProps) {
  const styles = useStyles();
  const formatters = useFormatters();
  const {confirmAction} = useDialogs();
  const update = useUpdatePoint(point.id);
  const [newFieldId] = useState(randomUUID);
  const author = resolveAuthor(change.author);
  const {title, oldText, newText} = describeChange(change, formatters);
  const restoreChanges = buildRestoreChanges(
    point,
    {...change, label: currentLabel},
    newFieldId,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = [oldText, newText].some(
    text => text && getExcerpt(text) !== text,
  );
  const oldExcerpt = getExcerpt(oldText ?? '');

  async function restoreValue(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Restore ${currentLabel ?? 'the name'}?`,
      message: `It goes back to “${oldExcerpt}”. The current value stays in the history.`,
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
            style={styles.oldValue}>
            {isExpanded ? oldText : oldExcerpt}
          </AppText>
        )}
        {newText !== null && (
          <AppText aria-label={`After: ${newText}`}>
            {isExpanded ? newText : getExcerpt(newText)}
          </AppText>
        )}
        {isLong && (
          <Button
            label={isExpanded ? 'Show less' : 'Show all'}
            icon={isExpanded ? 'expand-less' : 'expand-more'}
            variant="text"
            shape="pill"
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.action}
          />
        )}
        {restoreChanges && (
          <Button
            label="Restore old value"
            accessibilityLabel={`Restore old value: ${oldExcerpt}`}
            icon="restore"
            variant="text"
            shape="pill"
            isBusy={update.isPending}
            onPress={restoreValue}
            style={styles.action}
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
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
}));
