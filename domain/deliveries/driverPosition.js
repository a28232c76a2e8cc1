export const POSITION_INTERVAL_MS = 15_000;

const STALE_POSITION_AGE_MS = 5 * 60_000;

export function isPositionStale(position, now) {
  return now - position.at > STALE_POSITION_AGE_MS;
}
