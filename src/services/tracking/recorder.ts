import {randomUUID} from 'expo-crypto';
import {AppState} from 'react-native';
import {createStore} from 'zustand';
import type {LocationFix} from '../../types/location';
import {createSerialQueue} from '../../utils/serialQueue';
import {
  applyFixes,
  pauseRecording,
  resumeRecording,
  saveRecording,
  startRecording,
  type PauseReason,
} from '../../utils/tracking/recording';
import {extendRoute, type Route} from '../../utils/tracking/route';
import type {LocationService} from '../device/types/location';
import type {LocalTrackRepository} from './localTracks';
import {
  clearRecordingOwnerId,
  readRecordingOwnerId,
  writeRecordingOwnerId,
} from './recordingOwner';

interface RecorderState {
  /** The active track's line. Null until a screen needs it, so the task alone never builds it. */
  route: Route | null;
  /** True while fixes cannot be stored, as on a full disk. */
  hasWriteFailed: boolean;
}

/** Runs the recording state machine against SQLite and the location task, one operation at a time. */
export class TrackRecorder {
  readonly store = createStore<RecorderState>(() => ({
    route: null,
    hasWriteFailed: false,
  }));
  private readonly enqueue = createSerialQueue();
  private readonly launchedAt = Date.now();
  /** True once this process has started the task or received fixes from it. */
  private isTaskAlive = false;

  constructor(
    private readonly userId: string,
    private readonly tracks: LocalTrackRepository,
    private readonly location: LocationService,
  ) {}

  /** Does nothing while a track is active. Creates no track when the task cannot start. */
  startTrack(name: string): Promise<void> {
    return this.enqueue(async () => {
      if (!this.tracks.getActiveTrack()) {
        await this.startTask(() =>
          this.tracks.insertTrack(
            randomUUID(),
            name,
            startRecording(Date.now()),
          ),
        );
        this.store.setState({route: []});
      }
    });
  }

  pauseTrack(reason: PauseReason = 'user'): Promise<void> {
    return this.enqueue(() => this.pauseActiveTrack(reason));
  }

  resumeTrack(): Promise<void> {
    return this.enqueue(() =>
      this.startTask(() =>
        this.tracks.updateActiveTrack(recording => ({
          recording: resumeRecording(recording, Date.now()),
        })),
      ),
    );
  }

  saveTrack(name: string): Promise<void> {
    return this.enqueue(async () => {
      await this.tracks.updateActiveTrack(recording => ({
        recording: saveRecording(recording, Date.now()),
        name,
      }));
      this.store.setState({route: []});
      await this.stopTask();
    });
  }

  discardTrack(): Promise<void> {
    return this.enqueue(async () => {
      const track = this.tracks.getActiveTrack();
      if (track) {
        await this.tracks.markDeleted(track.id);
      }
      this.store.setState({route: []});
      await this.stopTask();
    });
  }

  /** Resolves once the sampled points are committed. */
  recordFixes(fixes: LocationFix[]): Promise<void> {
    return this.enqueue(async () => {
      this.isTaskAlive = true;
      try {
        const points = await this.tracks.updateActiveTrack(recording =>
          applyFixes(recording, fixes, {
            launchedAt: this.launchedAt,
            isInForeground: AppState.currentState !== 'background',
          }),
        );
        this.store.setState(({route}) => ({
          route: route && extendRoute(route, points),
          hasWriteFailed: false,
        }));
      } catch (error) {
        this.store.setState({hasWriteFailed: true});
        throw error;
      }
      if (!this.isRecording()) {
        await this.stopTask();
      }
    });
  }

  /** Pauses a recording that has lost precise location or its task. */
  checkRecording(): Promise<void> {
    return this.enqueue(async () => {
      if (!this.isRecording()) {
        return;
      }
      if ((await this.location.getPermission()) !== 'precise') {
        await this.pauseActiveTrack('permission');
      } else if (!this.isTaskAlive) {
        await this.pauseActiveTrack('interrupted');
      }
    });
  }

  /** Builds the active track's route, which each later fix extends. */
  loadRoute(): Promise<void> {
    return this.enqueue(async () => {
      const track = this.tracks.getActiveTrack();
      const route = track ? await this.tracks.readRoute(track) : [];
      this.store.setState({route});
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(async () => undefined);
  }

  private isRecording(): boolean {
    return this.tracks.getActiveTrack()?.recording.state === 'recording';
  }

  private async pauseActiveTrack(reason: PauseReason): Promise<void> {
    await this.tracks.updateActiveTrack(recording => ({
      recording: pauseRecording(recording, reason, Date.now()),
    }));
    this.store.setState({hasWriteFailed: false});
    await this.stopTask();
  }

  /** Leaves the task running only if `storeRecording` results in a recording track. */
  private async startTask(storeRecording: () => Promise<unknown>) {
    try {
      await writeRecordingOwnerId(this.userId);
      await this.location.startTask();
      this.isTaskAlive = true;
      await storeRecording();
    } finally {
      if (!this.isRecording()) {
        await this.stopTask();
      }
    }
  }

  private async stopTask(): Promise<void> {
    if ((await readRecordingOwnerId()) === this.userId) {
      await this.location.stopTask();
      await clearRecordingOwnerId();
    }
  }
}
