import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {MapPanelActions} from '../MapPanel';

interface ToolRowProps {
  canUndo: boolean;
  onUndo(): void;
  children: ReactNode;
}

/** Undo, followed by the buttons of a tool. */
export function ToolRow({canUndo, onUndo, children}: ToolRowProps) {
  return (
    <MapPanelActions>
      <IconButton
        icon="undo"
        accessibilityLabel="Undo"
        variant="muted"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      {children}
    </MapPanelActions>
  );
}

/** A tool's main action, which fills the rest of its row. */
export function ToolButton(props: ComponentProps<typeof Button>) {
  return <Button {...props} shape="compact" style={styles.button} />;
}

const styles = StyleSheet.create({button: {flex: 1}});
