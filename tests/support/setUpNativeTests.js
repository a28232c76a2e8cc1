import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { usePreferenceStore } from "../../hooks/usePreferenceStore.js";
import { hideToast } from "../../hooks/useToastStore.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// The first trigger of a run starts a Functions worker, which is slow on a busy machine.
configure({ asyncUtilTimeout: 60_000 });
// The SDKs capture a stack for each request, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  // Snapshots arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  hideToast();
  usePreferenceStore.setState(usePreferenceStore.getInitialState(), true);
  await AsyncStorage.clear();
});
