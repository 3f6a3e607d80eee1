import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {spacing} from '../../../styles/theme';

interface ToolRowProps {
  canUndo: boolean;
  onUndo(): void;
  children: ReactNode;
}

/** Undo, followed by the buttons of a tool. */
export function ToolRow({canUndo, onUndo, children}: ToolRowProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="undo"
        accessibilityLabel="Undo"
        variant="muted"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  mainButton: {flexGrow: 1},
});

export const MAIN_BUTTON_STYLE = styles.mainButton;
