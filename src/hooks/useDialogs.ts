import type {MaterialIconsIconName} from '@react-native-vector-icons/material-icons';
import {createContext, useContext} from 'react';

export interface DialogOption<Value> {
  value: Value;
  label: string;
  icon?: MaterialIconsIconName;
  variant?: 'primary' | 'outline' | 'danger';
}

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  cancelLabel?: string;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to the chosen option's value, or to null when the user cancels. */
  chooseOption<Value>(request: ChoiceRequest<Value>): Promise<Value | null>;
  confirmAction(request: ConfirmationRequest): Promise<boolean>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) {
    throw new Error('useDialogs was called outside DialogProvider.');
  }
  return dialogs;
}
