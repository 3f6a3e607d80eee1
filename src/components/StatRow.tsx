import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';

interface StatRowProps {
  stats: {label: string; value: string}[];
  /** Live figures are large, left-aligned and below their label. */
  variant?: 'summary' | 'live';
}

export function StatRow({stats, variant = 'summary'}: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, styles[variant]]}>
          <AppText variant={variant === 'live' ? 'figure' : 'sheetTitle'}>
            {value}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  stat: {flexGrow: 1},
  summary: {alignItems: 'center', minWidth: '28%'},
  live: {flexDirection: 'column-reverse', minWidth: '45%'},
});
