import { normalizeBearing } from '@/domain/geometry/bearing';
import { offsetPoint } from '@/domain/geometry/point';
import { getLengthMeters, getPointAtFraction, type Polyline } from '@/domain/geometry/polyline';
import type { PositionFix } from '@/domain/position/positionFix';

import { createRandom, type Random, sampleNormal } from '../../../test/fixtures/random';

/** The share of the position error that remains after one second; it persists for about a minute. */
const ERROR_CORRELATION = 0.98;

/** A circular normal distribution holds 68% within this many standard deviations. */
const ACCURACY_IN_STANDARD_DEVIATIONS = 1.51;

const RELATIVE_SPEED_ERROR = 0.01;
const HEADING_ERROR_DEGREES = 2;
const RANDOM_SEED = 1;

/** A route from the dev server's `/dev/drives`. */
interface SimulatedDrive {
  id: string;
  name: string;
  speedMetersPerSecond: number;
  path: Polyline;
  tunnelRanges: [fromMeters: number, toMeters: number][];
}

export interface RecordedDrive {
  id: string;
  fixes: PositionFix[];
}

export type Drive = SimulatedDrive | RecordedDrive;

export interface DriveConditions {
  /** Multiplies the drive's own speed. */
  speedFactor: number;
  accuracyMeters: number;
}

/** What the receiver measures in each successive second: null while it has no signal. */
export type Track = Generator<Omit<PositionFix, 'time'> | null, undefined>;

function getNextError(error: number, random: Random): number {
  return error * ERROR_CORRELATION + sampleNormal(random) * Math.sqrt(1 - ERROR_CORRELATION ** 2);
}

/** Reads `conditions` at every step, so they can change during the drive. */
export function* simulateDrive(
  drive: SimulatedDrive,
  startMeters: number,
  conditions: DriveConditions,
): Track {
  const random = createRandom(RANDOM_SEED);
  const lengthMeters = getLengthMeters(drive.path);
  let eastError = 0;
  let northError = 0;
  let meters = startMeters;
  while (meters <= lengthMeters) {
    eastError = getNextError(eastError, random);
    northError = getNextError(northError, random);
    const errorMeters = conditions.accuracyMeters / ACCURACY_IN_STANDARD_DEVIATIONS;
    const speed = drive.speedMetersPerSecond * conditions.speedFactor;
    const { point, bearingDegrees } = getPointAtFraction(drive.path, meters / lengthMeters);
    const heading = bearingDegrees + sampleNormal(random) * HEADING_ERROR_DEGREES;
    const isInTunnel = drive.tunnelRanges.some(([from, to]) => meters > from && meters < to);
    yield isInTunnel
      ? null
      : {
          ...offsetPoint(point, eastError * errorMeters, northError * errorMeters),
          accuracy: conditions.accuracyMeters,
          speed: speed * (1 + sampleNormal(random) * RELATIVE_SPEED_ERROR),
          heading: speed === 0 ? null : normalizeBearing(heading),
        };
    meters += speed;
  }
}

export function* replayDrive({ fixes }: RecordedDrive): Track {
  let nextSecond = 0;
  for (const { time, ...measurement } of fixes) {
    const second = Math.round((Date.parse(time) - Date.parse(fixes[0].time)) / 1000);
    for (; nextSecond <= second; nextSecond++) yield nextSecond === second ? measurement : null;
  }
}
