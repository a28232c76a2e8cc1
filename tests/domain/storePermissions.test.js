import appConfig from "../../app.config.cjs";
import englishTexts from "../../locales/native/en.json";

test("the iOS build has a motion usage description in both languages", () => {
  const [, options] = appConfig.plugins.find(([name]) => name === "expo-location");

  expect(options.motionUsagePermission).toContain("data gerak");
  expect(englishTexts.ios.NSMotionUsageDescription).toContain("motion data");
});

test("the Android build declares POST_NOTIFICATIONS", () => {
  expect(appConfig.android.permissions).toContain("android.permission.POST_NOTIFICATIONS");
});
