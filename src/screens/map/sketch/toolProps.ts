import type {ReactNode} from 'react';
import type {Outline} from '../../../utils/sketch/outline';

export interface ToolProps {
  outline: Outline;
  /** A hint or an error; each tool puts it above its figures. */
  notice: ReactNode;
  /** Saves the sketch; each tool puts it after its own buttons. */
  doneButton: ReactNode;
}
