import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { expectText, press, renderApp } from "./app.js";
import { TEST_PIN } from "./sharedDevices.js";

export const STAFF_LIST_TITLE = "Siapa yang bertugas?";

/** Returns the adapters of a device that holds `credential`, for renderApp. */
export async function createSharedDevice(credential) {
  const device = createFakeDevice();
  await device.secureStorage.setItem("sharedDevice", JSON.stringify(credential));
  return device;
}

export async function enterPin(name, pin = TEST_PIN) {
  // Until a sign-out has finished, the bar of the previous user can also show `name`.
  await expectText(STAFF_LIST_TITLE);
  await press(name);
  for (const digit of pin) await press(digit);
}

/** Signs in for the first time today, and declines to clock in. */
export async function startWork(name) {
  await enterPin(name);
  await press("Nanti saja");
}

export async function renderSignedInDevice(device) {
  const app = await renderApp(null, { device });
  await startWork("Wati");
  return app;
}
