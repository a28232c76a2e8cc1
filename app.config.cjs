const PRIMARY_COLOR = "#1557E0";
const APPLICATION_ID = "id.lipat.app";
const permissionTexts = require("./locales/native/id.json").ios;

module.exports = {
  name: "Lipat",
  slug: "lipat",
  scheme: "lipat",
  version: require("./package.json").version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { id: "./locales/native/id.json", en: "./locales/native/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: PRIMARY_COLOR },
    permissions: [
      // Android 13 and later hide the on-duty notification without this permission.
      "android.permission.POST_NOTIFICATIONS",
      // expo-task-manager delivers positions through persisted jobs, which require this permission.
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-web-browser",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["id", "en"] }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: PRIMARY_COLOR },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // iOS builds link the motion API, and App Store Connect rejects one without this text.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
  ],
};
