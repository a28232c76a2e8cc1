import { Platform } from "react-native";
import { browserAdapters } from "./fakes/browserAdapters.js";

/** Returns real adapters on a phone and browser ones in the preview. Connectivity and push are fake. */
export function createDevDevice(fakeDevice) {
  const { connectivity, pushService } = fakeDevice;
  pushService.onMessage((message) => console.log("PushService message", message));

  if (Platform.OS === "web") return { ...fakeDevice, ...browserAdapters };
  // Required here because some native modules throw when a browser imports them.
  const { device } = require("../device/index.js");
  return { ...device, connectivity, pushService };
}
