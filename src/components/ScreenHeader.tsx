import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BAR_MAX_FONT_SCALE, spacing, type TextVariant} from '../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconButton} from './IconButton';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

interface HeaderTitleProps {
  variant: TextVariant;
  isCentered?: boolean;
  children: ReactNode;
}

function HeaderTitle(props: HeaderTitleProps) {
  return (
    <AppText
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.title}
      {...props}
    />
  );
}

/** The large title of a tab's first screen. `title` may be the wordmark. */
export function TabHeader({
  title,
  action,
}: {
  title: ReactNode;
  action?: ReactNode;
}) {
  return (
    <View style={styles.bar}>
      <HeaderTitle variant="screenTitle">{title}</HeaderTitle>
      {action}
    </View>
  );
}

/** The header of a pushed screen, with a back button. */
export function DetailHeader({title, action}: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, styles.detailBar]}>
      <IconButton
        icon="arrow-back"
        accessibilityLabel="Back"
        onPress={navigation.goBack}
      />
      <HeaderTitle variant="sheetTitle">{title}</HeaderTitle>
      {action}
    </View>
  );
}

/** The header of a form: Cancel, the title, and the submit button as `action`. */
export function FormHeader({title, action}: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, styles.formBar]}>
      <Button
        label="Cancel"
        variant="text"
        shape="pill"
        onPress={navigation.goBack}
      />
      <HeaderTitle variant="bodyStrong" isCentered>
        {title}
      </HeaderTitle>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
  },
  detailBar: {paddingLeft: spacing.xs, gap: spacing.xs},
  formBar: {paddingLeft: spacing.sm},
  title: {flex: 1},
});
