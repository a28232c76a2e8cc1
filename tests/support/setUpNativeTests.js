import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { usePreferenceStore } from "../../hooks/usePreferenceStore.js";
import { hideToast } from "../../hooks/useToastStore.js";
// These register hooks, which must apply to every file of a batch.
import "./app.js";
import "./appTime.js";
import "./interruptions.js";
import "./tapBlocker.js";

// The first trigger of a run starts a Functions worker, which is slow on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(async () => {
  // Snapshots arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  hideToast();
  usePreferenceStore.setState(usePreferenceStore.getInitialState(), true);
  await AsyncStorage.clear();
});
