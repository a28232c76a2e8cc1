import { DomainError } from "../domain/DomainError.js";

const POSITION_TIMEOUT_MS = 20_000;

/** Requests the permission through the `location` adapter, and throws unless it can be used. */
export async function requireLocationAccess(location) {
  const { granted } = await location.requestPermission();
  if (!granted) throw new DomainError("location/denied", "location permission is not granted");
  if (!(await location.hasServicesEnabled())) {
    throw new DomainError("location/disabled", "location services are disabled");
  }
}

/** Returns `{ lat, lng, accuracyM, isMocked }` from the `location` adapter. */
export async function readPosition(location) {
  await requireLocationAccess(location);
  // The native request has no timeout.
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new DomainError("location/timeout", `no position within ${POSITION_TIMEOUT_MS} ms`));
    }, POSITION_TIMEOUT_MS);
    location
      .getCurrentPosition()
      .then(resolve, (error) => reject(new DomainError("location/unavailable", error.message)))
      .finally(() => clearTimeout(timeoutId));
  });
}
