import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { press } from "./app.js";
import { TEST_PIN } from "./sharedDevices.js";

/** Returns the adapters of a device that holds `credential`, for renderApp. */
export async function createSharedDevice(credential) {
  const device = createFakeDevice();
  await device.secureStorage.setItem("sharedDevice", JSON.stringify(credential));
  return device;
}

export async function enterPin(name, pin = TEST_PIN) {
  await press(name);
  for (const digit of pin) await press(digit);
}
