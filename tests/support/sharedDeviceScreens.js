import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { expectText, press } from "./app.js";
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
