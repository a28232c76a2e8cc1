import { MINIMUM_APP_VERSION } from "../../domain/migration/appVersion.js";
import { createFakeCamera } from "./createFakeCamera.js";
import { createFakeDocuments } from "./createFakeDocuments.js";
import { createFakeFiles } from "./createFakeFiles.js";
import { createFakeLocation } from "./createFakeLocation.js";
import { createFakePushService } from "./createFakePushService.js";
import FakeDateTimePicker from "./FakeDateTimePicker.js";
import FakeMapView from "./FakeMapView.js";
import { SAMPLE_IMAGE, SAMPLE_PHOTO_BASE64 } from "./samplePhoto.js";

function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  let networkType = "wifi";

  function notifyListeners() {
    listeners.forEach((listener) => listener(isOnline, networkType));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline, networkType);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      notifyListeners();
    },
    setNetworkType(value) {
      networkType = value;
      notifyListeners();
    },
  };
}

function createFakeSecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Returns an async function that appends its first argument to its own `calls`. */
function createRecorder() {
  const calls = [];
  async function recordCall(argument) {
    calls.push(argument);
  }
  return Object.assign(recordCall, { calls });
}

/** Returns in-memory adapters with the interface of device/index.js. */
export function createFakeDevice() {
  return {
    application: {
      getVersion: () => MINIMUM_APP_VERSION,
      getStoreUrl: () => "https://store.lipat.test",
    },
    browser: { openPage: createRecorder() },
    camera: createFakeCamera(),
    clipboard: { copyText: createRecorder() },
    connectivity: createFakeConnectivity(),
    DateTimePicker: FakeDateTimePicker,
    documents: createFakeDocuments(),
    errorReporter: { sendReport: createRecorder() },
    files: createFakeFiles(),
    haptics: { notifySuccess: createRecorder(), notifyError: createRecorder() },
    images: {
      pickImage: async () => SAMPLE_IMAGE,
      encodePhoto: async () => ({
        base64: SAMPLE_PHOTO_BASE64,
        thumbnailBase64: SAMPLE_PHOTO_BASE64,
      }),
    },
    linking: { openUrl: createRecorder(), openSettings: createRecorder() },
    locale: { getLanguageCode: () => "id" },
    location: createFakeLocation(),
    map: { isAvailable: true, MapView: FakeMapView },
    printer: { printHtml: createRecorder(), sharePdf: createRecorder() },
    pushService: createFakePushService(),
    secureStorage: createFakeSecureStorage(),
    serverClock: { readTimeMs: async () => Date.now() },
    sharing: { shareText: createRecorder(), shareFile: createRecorder() },
  };
}
