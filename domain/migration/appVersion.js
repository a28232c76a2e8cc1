/** The oldest app that works with this server. `npm run migrate` publishes it. */
export const MINIMUM_APP_VERSION = "2.0.0";

/** The document `{ minimumAppVersion, sharedDataFormat }`, which anyone can read. */
export const DEPLOYMENT_PATH = "deployment/current";

/** Both versions are `major.minor.patch`. */
export function isOlderVersion(version, otherVersion) {
  const otherParts = otherVersion.split(".");
  const differences = version
    .split(".")
    .map((part, index) => Number(part) - Number(otherParts[index]));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
