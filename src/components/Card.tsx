import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {radius, shadows, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';

export function Card({style, ...props}: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({title, footer, children}: RowGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={[styles.card, styles.rows]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="label" color="textSecondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}

export function SectionTitle({title}: {title: string}) {
  return (
    <AppText role="heading" variant="labelStrong" color="textSecondary">
      {title}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  group: {gap: spacing.sm},
  rows: {paddingHorizontal: spacing.lg},
  divider: {height: 1, backgroundColor: colors.border},
}));
