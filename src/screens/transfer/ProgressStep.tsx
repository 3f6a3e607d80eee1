import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Illustration} from '../../components/Illustration';
import {ProgressBar} from '../../components/ProgressBar';
import {spacing} from '../../styles/theme';
import {useTheme} from '../../styles/themeContext';
import {ImportStep} from './ImportStep';

interface ProgressStepProps {
  title: string;
  message: string;
  /** Without it, a spinner replaces the bar. */
  fraction?: number;
  footer?: ReactNode;
}

export function ProgressStep({
  title,
  message,
  fraction,
  footer,
}: ProgressStepProps) {
  const {colors} = useTheme();
  return (
    <ImportStep footer={footer}>
      <View style={styles.container}>
        <Illustration icon="upload-file" />
        <View style={styles.texts}>
          <AppText
            role="heading"
            aria-live="polite"
            variant="sheetTitle"
            isCentered>
            {title}
          </AppText>
          <View style={styles.indicator}>
            {fraction === undefined ? (
              <ActivityIndicator
                accessibilityLabel={title}
                color={colors.primary}
              />
            ) : (
              <ProgressBar accessibilityLabel={title} fraction={fraction} />
            )}
          </View>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
      </View>
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  texts: {gap: spacing.sm, width: '100%', maxWidth: 320},
  indicator: {
    alignSelf: 'center',
    width: 240,
    height: 24,
    justifyContent: 'center',
  },
});
