import {StyleSheet, View} from 'react-native';
import {BAR_MAX_FONT_SCALE, spacing} from '../styles/theme';
import {AppText} from './AppText';

interface StatRowProps {
  stats: {label: string; value: string}[];
  /** Live figures are large at every text size, left-aligned and below their label. */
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
          <AppText
            variant={variant === 'live' ? 'figure' : 'sheetTitle'}
            maxFontSizeMultiplier={variant === 'live' ? 1 : undefined}>
            {value}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={
              variant === 'live' ? BAR_MAX_FONT_SCALE : undefined
            }>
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
