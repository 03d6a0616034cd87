import { getLengthMeters } from '../geometry/polyline';
import type { ReferencePartKind, RoadCategory, RoadLink, RoadType } from '../road/roadLink';

/** No factor is below 1, so the straight-line distance never overestimates a cost. */
const CATEGORY_FACTORS: Record<RoadCategory, number> = { E: 1, R: 1, F: 1.15, K: 1.5, P: 3, S: 4 };
const FERRY_FACTOR = 4;

/** Keeps a through route on the main line where a pair of ramps or a lay-by cuts a bend. */
const SIDE_ROAD_FACTOR = 1.25;

/** A route starts with a U-turn only when that saves this much. */
export const TURN_AROUND_COST = 1000;

/** A link for which NVDB omits the phase is an ordinary road with a partial reference. */
export function isDrivable({ phase, roadType }: Pick<RoadLink, 'phase' | 'roadType'>): boolean {
  return roadType !== 'footCycle' && (phase === 'V' || phase === null);
}

export function getCostPerMeter(
  roadCategory: RoadCategory | null,
  roadType: RoadType,
  partKind: ReferencePartKind | null,
): number {
  if (roadType === 'ferry') return FERRY_FACTOR;
  const factor = CATEGORY_FACTORS[roadCategory ?? 'P'];
  return roadType === 'ramp' || partKind === 'SD' ? factor * SIDE_ROAD_FACTOR : factor;
}

export function getLinkCost({ geometry, roadCategory, roadType, referencePart }: RoadLink): number {
  return (
    getLengthMeters(geometry) * getCostPerMeter(roadCategory, roadType, referencePart?.kind ?? null)
  );
}
