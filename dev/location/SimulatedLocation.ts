import type {
  LocationPermission,
  LocationService,
  LocationTaskHandler,
} from '../../src/services/device/types/location';
import type {LatLng} from '../../src/types/geometry';
import type {LocationFix} from '../../src/types/location';

export const DEFAULT_POSITION: LatLng = {lat: 52.41, lng: 4.97};
const PRECISE_ACCURACY_M = 4;
const APPROXIMATE_ACCURACY_M = 2000;

/** The location service of tests and the preview. It reports only what its owner emits. */
export class SimulatedLocation implements LocationService {
  permission: LocationPermission = 'undetermined';
  /** What the simulated user answers at the system prompt. */
  promptAnswer: LocationPermission = 'precise';
  hasAlwaysPermission = false;
  isSwitchedOn = true;
  /** Reported to each new watch. Null simulates a phone with no signal. */
  position: LatLng | null = DEFAULT_POSITION;
  /** The timestamp of the last emitted fix. */
  lastFixAt = 0;
  isTaskRunning = false;
  private readonly listeners = new Set<(fix: LocationFix) => void>();
  private taskHandler: LocationTaskHandler | null = null;

  get watchCount(): number {
    return this.listeners.size;
  }

  private get isGranted(): boolean {
    return this.permission === 'precise' || this.permission === 'approximate';
  }

  /** The task outlives the process, as on a phone. Its handler and the watches do not. */
  terminateProcess(): void {
    this.listeners.clear();
    this.taskHandler = null;
  }

  /** Returns a fix at `position`, taken now. */
  createFix({lat, lng}: LatLng): LocationFix {
    const accuracyM =
      this.permission === 'approximate'
        ? APPROXIMATE_ACCURACY_M
        : PRECISE_ACCURACY_M;
    return {lat, lng, accuracyM, timestamp: Date.now()};
  }

  /** Delivers `fixes` to each watch and to the running task. Resolves when the task has handled them. */
  async emitFixes(fixes: LocationFix[]): Promise<void> {
    if (!this.isGranted) {
      return;
    }
    for (const fix of fixes) {
      this.position = {lat: fix.lat, lng: fix.lng};
      this.lastFixAt = fix.timestamp;
      this.listeners.forEach(listener => listener(fix));
    }
    if (this.isTaskRunning) {
      await this.taskHandler?.handleFixes(fixes);
    }
  }

  /** Simulates a change in the system settings, which a running task sees as an error. */
  async changePermission(permission: LocationPermission): Promise<void> {
    this.permission = permission;
    if (this.isTaskRunning && permission !== 'precise') {
      await this.taskHandler?.handleError();
    }
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async canRequestAlwaysPermission(): Promise<boolean> {
    return !this.hasAlwaysPermission;
  }

  async requestAlwaysPermission(): Promise<void> {
    this.hasAlwaysPermission = true;
  }

  async isEnabled(): Promise<boolean> {
    return this.isSwitchedOn;
  }

  async watchPosition(
    listener: (fix: LocationFix) => void,
  ): Promise<() => void> {
    this.assertGranted();
    // Like the native module, it never calls the listener synchronously.
    await Promise.resolve();
    this.listeners.add(listener);
    if (this.position) {
      listener(this.createFix(this.position));
    }
    return () => this.listeners.delete(listener);
  }

  defineTask(handler: LocationTaskHandler): void {
    this.taskHandler = handler;
  }

  async startTask(): Promise<void> {
    this.assertGranted();
    this.isTaskRunning = true;
  }

  async stopTask(): Promise<void> {
    this.isTaskRunning = false;
  }

  private assertGranted(): void {
    if (!this.isGranted) {
      throw new Error(
        `Location is not granted: permission=${this.permission}.`,
      );
    }
  }
}
