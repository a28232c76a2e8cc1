// An attempt is one driver's assignment, recorded when it ends: `{ driverId, driverName, outcome,
// reason, at }`. `outcome` is "done", "failed", "cancelled", "reassigned" or "released".
import { DRIVER_STATUSES } from "./delivery.js";

/** Returns the fields that end the current attempt, if any. `attemptDriverIds` lets its driver read it. */
export function endAttempt(delivery, { outcome, reason = null, at }) {
  if (!DRIVER_STATUSES.includes(delivery.status)) return {};
  const { driverId, driverName } = delivery;
  return {
    attempts: [...delivery.attempts, { driverId, driverName, outcome, reason, at }],
    attemptDriverIds: [...new Set([...delivery.attemptDriverIds, driverId])],
  };
}

/** Returns null unless `delivery` has the status "failed". */
export function getFailureReason({ status, attempts }) {
  return status === "failed" ? attempts.at(-1).reason : null;
}

/** Returns the attempts of `driverId` that ended from `since` on, newest first, each with its `delivery`. */
export function listDriverAttempts(deliveries, driverId, since) {
  return deliveries
    .flatMap((delivery) =>
      delivery.attempts.map((attempt, index) => ({
        ...attempt,
        id: `${delivery.id}-${index}`,
        delivery,
      })),
    )
    .filter((attempt) => attempt.driverId === driverId && attempt.at >= since)
    .sort((first, second) => second.at - first.at);
}
