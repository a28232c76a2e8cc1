import { createPositionPublisher } from "../data/deliveries/drivers.js";
import { createEmulatorFirebase } from "./createEmulatorFirebase.js";
import { BUSINESSES } from "./demoData/catalog.js";

const [{ id: businessId, branches }] = BUSINESSES;
const ROUTE_RADIUS_DEGREES = 0.005;
const ROUTE_PERIOD_MS = 240_000;
const TICK_INTERVAL_MS = 1000;

let publisher;

/** Moves the demo driver in a circle around the first branch, and returns the stop function. */
export function startDemoDriver() {
  publisher ??= createPositionPublisher({
    ...createEmulatorFirebase(JSON.parse(process.env.EXPO_PUBLIC_EMULATORS), {
      appName: "demo-driver",
      mockUserToken: { user_id: "driver" },
    }),
    businessId,
    userId: "driver",
  });

  const intervalId = setInterval(() => {
    const angle = (2 * Math.PI * Date.now()) / ROUTE_PERIOD_MS;
    publisher.publishPosition({
      lat: branches[0].lat + ROUTE_RADIUS_DEGREES * Math.sin(angle),
      lng: branches[0].lng + ROUTE_RADIUS_DEGREES * Math.cos(angle),
    });
  }, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
