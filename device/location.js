import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";
import { DomainError } from "../domain/DomainError.js";
import { colors } from "../theme/index.js";

const TRACKING_TASK_NAME = "driver-position";
const TRACKING_INTERVAL_MS = 5000;
const ANDROID_13_API_LEVEL = 33;

let trackingHandlers = null;

function toPosition({ coords, mocked = false }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.round(coords.accuracy),
    isMocked: mocked,
  };
}

/** Calls `onPosition(position)` in the background too. `title` and `body` fill the notification. */
function startTracking({ title, body, onPosition, onError }) {
  trackingHandlers = { onPosition, onError };
  return Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
    accuracy: Location.Accuracy.High,
    timeInterval: TRACKING_INTERVAL_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: colors.primary,
      killServiceOnDestroy: true,
    },
  });
}

async function stopTracking() {
  trackingHandlers = null;
  const hasStarted = await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME);
  // startTracking can run again during the await above.
  if (hasStarted && !trackingHandlers) await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
}

defineTask(TRACKING_TASK_NAME, async ({ data, error }) => {
  // The system restores a task after a restart, when no driver may be signed in.
  if (!trackingHandlers) await stopTracking();
  else if (error) trackingHandlers.onError(new DomainError("location/unavailable", error.message));
  // In the background, Android runs timers and requests only until this promise settles.
  else await trackingHandlers.onPosition(toPosition(data.locations.at(-1)));
});

/** A denial only hides the tracking notification, so it does not prevent tracking. */
async function requestNotificationPermission() {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_13_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

export const location = {
  requestPermission: () => Location.requestForegroundPermissionsAsync(),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toPosition),
  requestNotificationPermission,
  startTracking,
  stopTracking,
};
