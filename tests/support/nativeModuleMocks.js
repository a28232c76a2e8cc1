// The module mocks of all screen tests. A test file with a `jest.mock` of its own is never batched.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// `jest.spyOn` needs a copy, because a module's exports are read-only.
const SPIED_MODULE_PATHS = [
  "../../data/account/session.js",
  "../../data/messages/messages.js",
  "../../data/orders/orderUpdates.js",
  "../../hooks/cash/useCashSessions.js",
  "../../hooks/prepaid/usePrepaid.js",
  "../../utils/orderDisplay.js",
];
for (const modulePath of SPIED_MODULE_PATHS) {
  jest.doMock(modulePath, () => ({ __esModule: true, ...jest.requireActual(modulePath) }));
}
