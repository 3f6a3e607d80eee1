import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {radius, shadows, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

const MAX_HEIGHT_FRACTION = 0.55;

interface MapPanelProps {
  accessibilityLabel: string;
  /** A header, a MapPanelContent and a MapPanelActions. */
  children: ReactNode;
}

/** Takes the toolbar's place in MapBottomBar during a task on the map. */
export function MapPanel({accessibilityLabel, children}: MapPanelProps) {
  const {height} = useWindowDimensions();
  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      style={[useStyles().panel, {maxHeight: height * MAX_HEIGHT_FRACTION}]}>
      {children}
    </View>
  );
}

/** The part of a panel that scrolls when the panel is at its maximum height. */
export function MapPanelContent({children}: {children: ReactNode}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

/** One row of compact buttons, which is always visible. */
export function MapPanelActions({children}: {children: ReactNode}) {
  return <View style={useStyles().actions}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  // The margins cancel the bottom bar's padding, so the panel meets the screen's edges.
  panel: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
