import { Platform } from "react-native";

export const map = {
  // Google Maps crashes when it mounts without a key; Apple Maps needs none.
  isAvailable: Platform.OS === "ios" || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
  // A getter, so that react-native-maps is not evaluated at launch.
  get MapView() {
    return require("./MapView.js").default;
  },
};
