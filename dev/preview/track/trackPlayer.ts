import type { GeoPoint } from '@/domain/geometry/point';
import type { PositionFix } from '@/domain/position/positionFix';
import type { Clock } from '@/services/clock';

import { type Drive, type DriveConditions, replayDrive, simulateDrive, type Track } from './drives';

const FIX_INTERVAL_MS = 1000;

export interface TrackPlayer extends DriveConditions {
  drives: Drive[];
  /** The drive that is playing. */
  driveId: string | null;
  /** While false, the vehicle moves on but no fix arrives. */
  hasSignal: boolean;
  /** Replaces drives that have the same id. */
  addDrives(drives: Drive[]): void;
  /** Plays the drive in a loop. `startMeters` applies to a simulated drive only. */
  playDrive(driveId: string, startMeters?: number): void;
  standAt(point: GeoPoint): void;
}

/** Calls `onFix` once per second of `clock`. */
export function createTrackPlayer(clock: Clock, onFix: (fix: PositionFix) => void): TrackPlayer {
  let track: Track | null = null;

  const player: TrackPlayer = {
    drives: [],
    driveId: null,
    speedFactor: 1,
    accuracyMeters: 4,
    hasSignal: true,
    addDrives(drives) {
      const addedIds = new Set(drives.map(({ id }) => id));
      player.drives = [...player.drives.filter(({ id }) => !addedIds.has(id)), ...drives];
    },
    playDrive(driveId, startMeters = 0) {
      const drive = player.drives.find(({ id }) => id === driveId);
      if (!drive) {
        const knownIds = player.drives.map(({ id }) => id).join(', ');
        throw new Error(`driveId ${driveId} is not one of: ${knownIds}`);
      }
      player.driveId = driveId;
      track = repeatDrive(drive, startMeters);
    },
    standAt(point) {
      player.driveId = null;
      track = repeatPoint(point);
    },
  };

  function* repeatDrive(drive: Drive, startMeters: number): Track {
    yield* 'path' in drive ? simulateDrive(drive, startMeters, player) : replayDrive(drive);
    yield* repeatDrive(drive, 0);
  }

  function* repeatPoint({ lat, lon }: GeoPoint): Track {
    while (true) yield { lat, lon, accuracy: player.accuracyMeters, speed: 0, heading: null };
  }

  function emitNextFix(): void {
    clock.setTimer(FIX_INTERVAL_MS, emitNextFix);
    const measurement = track?.next().value;
    if (measurement && player.hasSignal) {
      onFix({ ...measurement, time: new Date(clock.getTimeMs()).toISOString() });
    }
  }

  clock.setTimer(FIX_INTERVAL_MS, emitNextFix);
  return player;
}
