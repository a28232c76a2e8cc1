import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { clockStore } from "../../utils/serverTime.js";

beforeEach(() => {
  clockStore.setState({ offsetMs: 0 });
});

/** Returns a device on which the app's clock starts at `isoText`. The emulators keep the real time. */
export function createDeviceAtTime(isoText) {
  return { ...createFakeDevice(), serverClock: { readTimeMs: async () => Date.parse(isoText) } };
}
