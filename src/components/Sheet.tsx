import BottomSheet, {type BottomSheetProps} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../hooks/useBackButton';
import {radius, shadows, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface SheetProps extends BottomSheetProps {
  onClose(): void;
}

/**
 * A bottom sheet with no scrim; open while mounted. Without `snapPoints` it
 * fits its content, which must be a BottomSheetScrollView or BottomSheetView.
 */
export function Sheet({onClose, ...sheetProps}: SheetProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  useBackButton(useIsFocused(), onClose);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={sheetProps.snapPoints === undefined}
      topInset={top + spacing.sm}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={onClose}
      {...sheetProps}
    />
  );
}

interface SheetHeaderProps {
  title: string;
  onClose(): void;
}

export function SheetHeader({title, onClose}: SheetHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sheetTitle" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="close"
        accessibilityLabel="Close"
        variant="muted"
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  handle: {width: 40, backgroundColor: colors.inputBorder, opacity: 0.6},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1, paddingTop: spacing.sm},
}));
