import type {LocationFix} from '../../../types/location';

export type LocationPermission =
  'undetermined' | 'denied' | 'approximate' | 'precise';

export interface LocationTaskHandler {
  handleFixes(fixes: LocationFix[]): Promise<void>;
  /** Called when the system reports that it cannot deliver fixes. */
  handleError(): Promise<void>;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** True when "always" is not granted and the system would prompt for it. */
  canRequestAlwaysPermission(): Promise<boolean>;
  requestAlwaysPermission(): Promise<void>;
  /** False when location is switched off or the phone has no provider. */
  isEnabled(): Promise<boolean>;
  /** Delivers fixes while the app is on screen. Resolves to the unsubscribe function. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
  /** Must be called while the entry module loads: the system may launch the app only to run the task. */
  defineTask(handler: LocationTaskHandler): void;
  /** Delivers fixes to the task, on screen and off, until `stopTask`. Android allows this call only in the foreground. */
  startTask(): Promise<void>;
  stopTask(): Promise<void>;
}
