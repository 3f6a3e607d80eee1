import type {LocationPermission} from '../../../src/services/device/types/location';
import type {LatLng} from '../../../src/types/geometry';
import type {LocationFix} from '../../../src/types/location';
import {FARM_CENTER} from '../../demo/coordinates';
import {SimulatedLocation} from '../../location/SimulatedLocation';
import {generateWalk, type WalkOptions} from '../../location/walks';

export const LOCATION_MODES = [
  'allowed',
  'denied',
  'approximate',
  'noSignal',
  'switchedOff',
] as const;

export type LocationMode = (typeof LOCATION_MODES)[number];

const STORAGE_KEY = 'preview:location';
const FIX_INTERVAL_MS = 1000;

interface StoredState {
  mode: LocationMode;
  permission: LocationPermission;
  position: LatLng;
}

/** Reports a position each second: the current one, or the next of a replay. Its state survives a reload. */
export class PreviewLocation extends SimulatedLocation {
  mode: LocationMode = 'allowed';
  override position: LatLng | null = FARM_CENTER;
  private lastPosition: LatLng = FARM_CENTER;
  private pendingFixes: LocationFix[] = [];

  constructor() {
    super();
    const json = localStorage.getItem(STORAGE_KEY);
    if (json) {
      const {mode, permission, position}: StoredState = JSON.parse(json);
      this.position = position;
      this.applyMode(mode);
      this.permission = permission;
    }
    setInterval(() => this.emitDueFixes(), FIX_INTERVAL_MS);
    window.addEventListener('pagehide', () => this.saveState());
  }

  async setMode(mode: LocationMode): Promise<void> {
    this.applyMode(mode);
    await this.changePermission(
      mode === 'denied' || mode === 'approximate' ? mode : 'precise',
    );
    // The app reads the permission again when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  async moveTo(position: LatLng): Promise<void> {
    this.pendingFixes = [];
    this.position = position;
    await this.emitFixes([this.createFix(position)]);
  }

  /** Delivers `fixes` at their recorded pace, starting now. */
  replayFixes(fixes: LocationFix[]): void {
    const offsetMs = Date.now() - (fixes[0]?.timestamp ?? 0);
    this.pendingFixes = fixes.map(fix => ({
      ...fix,
      timestamp: fix.timestamp + offsetMs,
    }));
  }

  /** Replays a generated walk from the current position. */
  startWalk(options: WalkOptions): void {
    this.replayFixes(
      generateWalk({from: this.position ?? this.lastPosition, ...options}),
    );
  }

  private applyMode(mode: LocationMode): void {
    this.mode = mode;
    this.isSwitchedOn = mode !== 'switchedOff';
    this.lastPosition = this.position ?? this.lastPosition;
    const hasSignal = mode !== 'noSignal' && mode !== 'switchedOff';
    this.position = hasSignal ? this.lastPosition : null;
  }

  private emitDueFixes(): void {
    if (!this.position) {
      return;
    }
    if (this.pendingFixes.length === 0) {
      this.emitFixes([this.createFix(this.position)]);
      return;
    }
    const dueFixes = this.pendingFixes.filter(
      fix => fix.timestamp <= Date.now(),
    );
    this.pendingFixes = this.pendingFixes.slice(dueFixes.length);
    this.emitFixes(dueFixes);
  }

  private saveState(): void {
    const state: StoredState = {
      mode: this.mode,
      permission: this.permission,
      position: this.position ?? this.lastPosition,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }
}
