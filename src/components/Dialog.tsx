import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, shadows, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss(): void;
  children?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. A form scrolls its buttons as `children`, to leave room for the keyboard. */
  actions?: ReactNode;
}

/** A card over a scrim that fills its parent. */
export function DialogCard({
  title,
  message,
  onDismiss,
  children,
  actions,
}: DialogProps) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const margins = {
    marginTop: top + spacing.lg,
    marginBottom: bottom + spacing.lg,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        aria-hidden
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.card, margins]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.body}
          contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary">{message}</AppText>
            )}
          </View>
          {children}
        </ScrollView>
        {actions && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.actions}>
            {actions}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal dialog with custom content; open while mounted. For a plain question, see useDialogs. */
export function Dialog(props: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onDismiss}>
      <DialogCard {...props} />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  // The body shrinks to one line of its title before the actions shrink.
  body: {flexShrink: 1000, minHeight: 64},
  content: {padding: 20, paddingBottom: spacing.lg, gap: spacing.md},
  actions: {
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
  texts: {gap: spacing.sm, marginBottom: spacing.xs},
}));
