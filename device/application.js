import Constants from "expo-constants";
import { Platform } from "react-native";

// Apple assigns a page's address when the app is registered, so it is configuration.
const APP_STORE_URL = process.env.EXPO_PUBLIC_APP_STORE_URL || "https://apps.apple.com/id";

export const application = {
  getVersion: () => Constants.expoConfig.version,
  getStoreUrl: () =>
    Platform.OS === "ios"
      ? APP_STORE_URL
      : `https://play.google.com/store/apps/details?id=${Constants.expoConfig.android.package}`,
};
