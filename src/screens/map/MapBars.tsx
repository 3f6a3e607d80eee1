import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMapState} from '../../hooks/useMap';
import {spacing} from '../../styles/theme';

/** A column of controls over the top of the map. Touches between them reach the map. */
export function MapTopBar({children}: Pick<ViewProps, 'children'>) {
  const {top} = useSafeAreaInsets();
  return <View style={[styles.bar, {top: top + spacing.md}]}>{children}</View>;
}

/** A column of controls over the bottom of the map. Screen readers skip it under a sheet. */
export function MapBottomBar(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const isCovered = useMapState(state => state.sheet !== null);
  return (
    <View
      {...props}
      aria-hidden={isCovered}
      style={[styles.bar, styles.bottomBar]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bottomBar: {bottom: 0, paddingBottom: spacing.md},
});
