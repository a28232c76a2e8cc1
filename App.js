import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import AppErrorBoundary from "./components/errorBoundaries/AppErrorBoundary.js";
import NotificationHost from "./components/NotificationHost.js";
import TapBlocker from "./components/TapBlocker.js";
import "./hooks/persistedStores.js";
import { useConnection } from "./hooks/useConnection.js";
import { DeviceContext } from "./hooks/useDevice.js";
import { OnlineContext } from "./hooks/useIsOnline.js";
import { usePreferenceStore } from "./hooks/usePreferenceStore.js";
import { useSessionStore } from "./hooks/useSessionStore.js";
import { i18n, resolveLanguage } from "./locales/index.js";
import PendingSaveProvider from "./navigation/PendingSaveProvider.js";
import RootNavigator from "./navigation/RootNavigator.js";
import { fontAssets } from "./theme/index.js";

SplashScreen.preventAutoHideAsync();

/** `navigationProps` go to the signed-in NavigationContainer. */
export default function App({ firebase, device, navigationProps }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isOnline = useConnection(firebase.firestore, device.connectivity);
  const preferredLanguage = usePreferenceStore((state) => state.language);
  // A notification must not stay on screen for the next user.
  const userId = useSessionStore((state) => state.user?.uid);
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    i18n.changeLanguage(resolveLanguage(preferredLanguage ?? device.locale.getLanguageCode()));
  }, [preferredLanguage, device]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <DeviceContext value={device}>
        <OnlineContext value={isOnline}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppErrorBoundary>
                <PendingSaveProvider>
                  <RootNavigator firebase={firebase} navigationProps={navigationProps} />
                </PendingSaveProvider>
              </AppErrorBoundary>
              <NotificationHost key={userId} />
              <TapBlocker />
            </KeyboardProvider>
          </SafeAreaProvider>
        </OnlineContext>
      </DeviceContext>
    </I18nextProvider>
  );
}
