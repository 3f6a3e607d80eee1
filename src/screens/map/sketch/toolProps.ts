import type {ReactNode} from 'react';
import type {Outline} from '../../../utils/sketch/outline';

export interface ToolProps {
  outline: Outline;
  /** Saves the sketch; each tool puts it after its own buttons. */
  doneButton: ReactNode;
}
