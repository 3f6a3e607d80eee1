import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useBackButton} from '../hooks/useBackButton';
import {
  DialogsContext,
  type ChoiceRequest,
  type Dialogs,
} from '../hooks/useDialogs';
import {Button} from './Button';
import {DialogCard} from './Dialog';

interface OpenDialog extends ChoiceRequest<unknown> {
  /** Receives the index of the chosen option, or null on cancel. */
  close(optionIndex: number | null): void;
}

function createDialogs(
  setQueue: (update: (queue: OpenDialog[]) => OpenDialog[]) => void,
): Dialogs {
  function chooseOption<Value>(request: ChoiceRequest<Value>) {
    Keyboard.dismiss();
    return new Promise<Value | null>(resolve => {
      const dialog: OpenDialog = {
        ...request,
        close(optionIndex) {
          setQueue(queue => queue.filter(other => other !== dialog));
          resolve(
            optionIndex === null ? null : request.options[optionIndex]!.value,
          );
        },
      };
      setQueue(queue => [...queue, dialog]);
    });
  }
  return {
    chooseOption,
    async confirmAction({confirmLabel, isDestructive, ...request}) {
      const variant = isDestructive ? 'danger' : 'primary';
      const choice = await chooseOption({
        ...request,
        options: [{value: true, label: confirmLabel, variant}],
      });
      return choice !== null;
    },
  };
}

/**
 * Shows the questions of useDialogs, one at a time. It uses no Modal, because
 * iOS cannot present a picker while a modal is closing.
 */
export function DialogProvider({children}: {children: ReactNode}) {
  const [queue, setQueue] = useState<OpenDialog[]>([]);
  const [dialog] = queue;
  const [dialogs] = useState(() => createDialogs(setQueue));
  const cancelDialog = () => dialog?.close(null);
  useBackButton(dialog !== undefined, cancelDialog);

  // A mutation that awaits an answer would stay pending, and its cache would poll it indefinitely.
  const cancelAllDialogs = useEffectEvent(() =>
    queue.forEach(open => open.close(null)),
  );
  useEffect(() => () => cancelAllDialogs(), []);

  return (
    <DialogsContext value={dialogs}>
      <View
        aria-hidden={dialog !== undefined}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {dialog && (
        <DialogCard
          title={dialog.title}
          message={dialog.message}
          onDismiss={cancelDialog}
          actions={
            <>
              {dialog.options.map(
                ({label, icon, variant = 'outline'}, index) => (
                  <Button
                    key={index}
                    label={label}
                    icon={icon}
                    variant={variant}
                    onPress={() => dialog.close(index)}
                  />
                ),
              )}
              <Button
                label={dialog.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={cancelDialog}
              />
            </>
          }
        />
      )}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
