import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {spacing} from '../../../styles/theme';

interface TabMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty state that fits a half-open sheet. */
export function TabMessage({icon, title, message}: TabMessageProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={32} color="primary" />
      <AppText variant="bodyStrong" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.xs, padding: spacing.xl},
});
