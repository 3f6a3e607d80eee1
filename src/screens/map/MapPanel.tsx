import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {radius, shadows, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

const MAX_HEIGHT_FRACTION = 0.45;

interface MapPanelProps {
  accessibilityLabel: string;
  header: ReactNode;
  children: ReactNode;
}

/** Takes the toolbar's place in MapBottomBar during a task on the map. */
export function MapPanel({
  accessibilityLabel,
  header,
  children,
}: MapPanelProps) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  return (
    <View role="region" aria-label={accessibilityLabel} style={styles.panel}>
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{maxHeight: height * MAX_HEIGHT_FRACTION}}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The margins cancel the bottom bar's padding, so the panel meets the screen's edges.
  panel: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
}));
