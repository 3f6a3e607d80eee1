import {useState, type Ref} from 'react';
import {View, type TextInput} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ErrorBanner} from '../../../components/Banner';
import {IconButton} from '../../../components/IconButton';
import {TextField} from '../../../components/TextField';
import {useCreateComment} from '../../../hooks/useComments';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {spacing} from '../../../styles/theme';
import {createThemedStyles} from '../../../styles/themeContext';
import {findCommentError} from '../../../utils/postRules';

interface CommentInputProps {
  ref: Ref<TextInput>;
  postId: string;
  onSend(): void;
}

export function CommentInput({ref, postId, onSend}: CommentInputProps) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [text, setText] = useState('');
  // Keeps what the user typed while the request was in flight.
  const creation = useCreateComment(postId, savedText =>
    setText(currentText => currentText.replace(savedText, '').trimStart()),
  );
  const hasText = text.trim() !== '';
  const error = findCommentError(text);
  const canSend = hasText && !error && !creation.isPending;
  useDiscardGuard({
    isDirty: hasText,
    message: "Your comment hasn't been sent.",
  });

  function sendComment(): void {
    if (!canSend) {
      return;
    }
    onSend();
    creation.mutate(text);
  }

  return (
    <View style={[styles.bar, {paddingBottom: bottom + spacing.sm}]}>
      <ErrorBanner error={creation.error} onRetry={sendComment} />
      <TextField
        ref={ref}
        label="Comment"
        isLabelHidden
        placeholder="Comment…"
        multiline
        value={text}
        onChangeText={setText}
        error={error}
        style={styles.input}
        trailing={
          <IconButton
            icon={creation.isPending ? 'hourglass-empty' : 'send'}
            color="primary"
            accessibilityLabel="Send comment"
            isDisabled={!canSend}
            onPress={sendComment}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {maxHeight: 132},
}));
