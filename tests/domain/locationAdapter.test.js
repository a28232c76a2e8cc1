import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";
import { location } from "../../device/location.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock("react-native", () => ({
  Platform: {},
  PermissionsAndroid: {
    PERMISSIONS: { POST_NOTIFICATIONS: "android.permission.POST_NOTIFICATIONS" },
    request: jest.fn(),
  },
}));
// The theme's index imports font files.
jest.mock("../../theme/index.js", () => require("../../theme/colors.js"));

const [[, runTask]] = defineTask.mock.calls;
const TASK_EVENT = {
  data: {
    locations: [
      { coords: { latitude: -6.1, longitude: 106.1, accuracy: 30 } },
      { coords: { latitude: -6.2, longitude: 106.8, accuracy: 7.6 } },
    ],
  },
};

beforeEach(() => jest.clearAllMocks());

test("the background task passes on its newest position", async () => {
  const onPosition = jest.fn();
  await location.startTracking({ onPosition });

  await runTask(TASK_EVENT);

  expect(onPosition.mock.calls).toEqual([
    [{ lat: -6.2, lng: 106.8, accuracyM: 8, isMocked: false }],
  ]);
});

test("a task that runs without a tracker stops itself", async () => {
  await location.stopTracking();
  Location.stopLocationUpdatesAsync.mockClear();

  await runTask(TASK_EVENT);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith("driver-position");
});

test("a restart during a pending stop keeps the task running", async () => {
  await Promise.all([location.stopTracking(), location.startTracking({ onPosition: jest.fn() })]);

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  ["android", 33, [["android.permission.POST_NOTIFICATIONS"]]],
  ["android", 32, []],
  ["ios", "18.0", []],
])("on %s %s the notification permission requests are %j", async (OS, Version, expectedCalls) => {
  Object.assign(Platform, { OS, Version });

  await location.requestNotificationPermission();

  expect(PermissionsAndroid.request.mock.calls).toEqual(expectedCalls);
});
