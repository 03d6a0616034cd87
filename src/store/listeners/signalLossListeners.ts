import type { RoadMatch } from '@/domain/matching/roadMatch';
import { estimateTunnelPosition } from '@/domain/matching/tunnelEstimate';
import { getSignalTimeoutMs, isMoving, SIGNAL_TIMEOUT_MS } from '@/domain/position/fixTiming';
import { getHighlightPolyline } from '@/domain/position/highlightPolyline';
import type { PositionReading, SignalLoss } from '@/domain/position/position';
import { waitForDelay } from '@/services/clock';
import type { NearbyLinks } from '@/storage/nearbyLinks';

import { createChangePredicate } from './createChangePredicate';
import { selectReading, signalLossUpdated } from '../slices/positionSlice';
import { selectIsForeground } from '../slices/systemSlice';
import type { ListenerApi, StartListening } from '../storeTypes';

const UPDATE_INTERVAL_MS = 1000;

/** At motorway speed, a longer step would leave the links that are loaded around its start. */
const MAX_STEP_SECONDS = 6;

/** The longest tunnel, 24.5 km, takes less at 25 km/h. After that, the fix's age says more. */
const MAX_ESTIMATE_AGE_MS = 3_600_000;

async function advanceThroughTunnel(
  nearbyLinks: NearbyLinks,
  start: RoadMatch,
  speedMetersPerSecond: number,
  elapsedSeconds: number,
): Promise<SignalLoss['estimate']> {
  let estimate: SignalLoss['estimate'] = null;
  let position = start;
  for (
    let remainingSeconds = elapsedSeconds;
    remainingSeconds > 0;
    remainingSeconds -= MAX_STEP_SECONDS
  ) {
    const linkIndex = await nearbyLinks.getLinkIndex(position.point);
    const match = estimateTunnelPosition(
      position,
      speedMetersPerSecond,
      Math.min(remainingSeconds, MAX_STEP_SECONDS),
      linkIndex,
    );
    if (match === null) break;

    estimate = { match, roadPolyline: getHighlightPolyline(match, linkIndex) };
    const hasStopped = match.link.id === position.link.id && match.fraction === position.fraction;
    if (hasStopped) break;
    position = match;
  }
  return estimate;
}

/** Reports the age of `reading` and the tunnel estimate each second, until it is cancelled. */
async function monitorSignal(
  { fix, match, measuredAtMs }: PositionReading,
  { dispatch, extra, pause, signal }: ListenerApi,
): Promise<void> {
  const { clock } = extra.services;
  const entrySpeed = isMoving(fix) ? (fix.speed ?? 0) : 0;
  let estimate: SignalLoss['estimate'] = null;
  let estimateAgeMs = 0;

  await waitForDelay(clock, measuredAtMs + SIGNAL_TIMEOUT_MS - clock.getTimeMs(), signal);
  while (!signal.aborted) {
    const ageMs = clock.getTimeMs() - measuredAtMs;
    if (ageMs > MAX_ESTIMATE_AGE_MS) {
      estimate = null;
    } else if (match !== null) {
      const start: RoadMatch = estimate?.match ?? match;
      const elapsedSeconds = (ageMs - estimateAgeMs) / 1000;
      estimate = await pause(
        advanceThroughTunnel(extra.storage.nearbyLinks, start, entrySpeed, elapsedSeconds),
      );
      estimateAgeMs = estimate === null ? 0 : ageMs;
    }
    if (estimate !== null || ageMs >= getSignalTimeoutMs(fix)) {
      dispatch(signalLossUpdated({ ageSeconds: Math.floor(ageMs / 1000), estimate }));
    }
    await waitForDelay(clock, UPDATE_INTERVAL_MS, signal);
  }
}

export function addSignalLossListeners(startListening: StartListening): void {
  startListening({
    // Timers stop while the app is suspended, so a resume starts the monitor again.
    predicate: createChangePredicate(selectReading, selectIsForeground),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const reading = selectReading(api.getState());
      if (reading !== null && selectIsForeground(api.getState())) await monitorSignal(reading, api);
    },
  });
}
