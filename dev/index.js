import AsyncStorage from "@react-native-async-storage/async-storage";
import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";
import * as firebaseAuth from "firebase/auth";
import { disableNetwork } from "firebase/firestore";
import { Platform } from "react-native";
import App from "../App.js";
import { signInUser } from "../data/account/auth.js";
import { createErrorReporter } from "../data/account/createErrorReporter.js";
import { createServerClock } from "../data/orders/serverClock.js";
import { startSharingDevice } from "../hooks/staff/useSharedDeviceStore.js";
import { setLanguage } from "../hooks/usePreferenceStore.js";
import { hideToast, useToastStore } from "../hooks/useToastStore.js";
import { createDevDevice } from "./createDevDevice.js";
import { createEmulatorFirebase } from "./createEmulatorFirebase.js";
import { DEMO_PASSWORD } from "./demoLogins.js";
import DevFrame from "./DevFrame.js";
import DevPanel from "./DevPanel.js";
import { createFakeDevice } from "./fakes/createFakeDevice.js";

// The screenshot script defines this before the bundle loads.
const automation = globalThis.lipatAutomation;

const firebase = createEmulatorFirebase(
  automation?.emulatorAddress ?? JSON.parse(process.env.EXPO_PUBLIC_EMULATORS),
  {
    persistence:
      Platform.OS === "web"
        ? firebaseAuth.browserLocalPersistence
        : firebaseAuth.getReactNativePersistence(AsyncStorage),
  },
);
const fakeDevice = createFakeDevice();
const errorReporter = createErrorReporter(firebase, fakeDevice.application.getVersion());
const device = automation
  ? fakeDevice
  : { ...createDevDevice(fakeDevice), errorReporter, serverClock: createServerClock(firebase) };

const controls = {
  device: fakeDevice,
  firebase,
  navigationRef: createNavigationContainerRef(),
  /** Shows `message` without a timeout, or no toast for null. */
  pinToast(message) {
    hideToast();
    if (message) useToastStore.setState({ toast: { message, tone: "success" } });
  },
  setLanguage,
  signIn: (email) => signInUser(firebase, { email, password: DEMO_PASSWORD }).then(() => undefined),
  async shareDevice() {
    await controls.signIn("owner@lipat.test");
    const input = {
      deviceId: `tebet-${Platform.OS}`,
      name: "HP kasir Tebet",
      branchId: "tebet",
      idleMinutes: 5,
    };
    await startSharingDevice(firebase, device.secureStorage, input);
  },
  pauseFirestore: () => disableNetwork(firebase.firestore),
  async setOnline(isOnline) {
    // The app reconnects Firestore by itself when connectivity returns.
    if (!isOnline) await disableNetwork(firebase.firestore);
    fakeDevice.connectivity.setOnline(isOnline);
  },
};
if (automation) automation.controls = controls;

function DevApp() {
  return (
    <DevFrame panel={automation ? null : <DevPanel controls={controls} />}>
      <App firebase={firebase} device={device} navigationProps={{ ref: controls.navigationRef }} />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
