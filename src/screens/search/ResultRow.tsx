import type {ReactNode} from 'react';
import {Keyboard, StyleSheet, Text, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PressableSurface} from '../../components/PressableSurface';
import {spacing} from '../../styles/theme';
import {
  shortenExcerpt,
  splitAtMatch,
  type MatchExcerpt,
} from '../../utils/search/matchExcerpt';

function Excerpt({before, match, after}: MatchExcerpt) {
  return (
    <>
      {before}
      <Text style={styles.match}>{match}</Text>
      {after}
    </>
  );
}

interface ResultRowProps {
  /** Its first occurrence in `title` and in the field's value is bold. */
  query: string;
  title: string;
  subtitle: string;
  field?: {label: string; value: string};
  leading: ReactNode;
  onPress(): void;
}

export function ResultRow({
  query,
  title,
  subtitle,
  field,
  leading,
  onPress,
}: ResultRowProps) {
  function chooseResult() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <PressableSurface onPress={chooseResult} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText numberOfLines={3}>
          <Excerpt {...splitAtMatch(title, query)} />
        </AppText>
        <AppText variant="label" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        {field && (
          <AppText variant="label" numberOfLines={3}>
            {`${field.label}: `}
            <Excerpt {...shortenExcerpt(splitAtMatch(field.value, query))} />
          </AppText>
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  match: {fontWeight: '700'},
});
