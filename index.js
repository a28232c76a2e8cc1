import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";
import App from "./App.js";
import { createErrorReporter } from "./data/account/createErrorReporter.js";
import { createFirebase } from "./data/createFirebase.js";
import { createServerClock } from "./data/orders/serverClock.js";
import { device } from "./device/index.js";
import { deepLinks } from "./navigation/deepLinks.js";

function requireVariable(name, value) {
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
const firebase = createFirebase({
  options: {
    apiKey: requireVariable(
      "EXPO_PUBLIC_FIREBASE_API_KEY",
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable("EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  },
  webBaseUrl: requireVariable("EXPO_PUBLIC_WEB_BASE_URL", process.env.EXPO_PUBLIC_WEB_BASE_URL),
  persistence: getReactNativePersistence(AsyncStorage),
});

const errorReporter = createErrorReporter(firebase, device.application.getVersion());
const adapters = { ...device, errorReporter, serverClock: createServerClock(firebase) };

function ProductionApp() {
  return <App firebase={firebase} device={adapters} navigationProps={{ linking: deepLinks }} />;
}

registerRootComponent(ProductionApp);
