import * as Clipboard from "expo-clipboard";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import * as WebBrowser from "expo-web-browser";

export const clipboard = {
  copyText: (text) => Clipboard.setStringAsync(text),
};

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notifyError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

export const locale = {
  getLanguageCode: () => getLocales()[0].languageCode,
};

// Without an ephemeral session, iOS asks for consent to "sign in" before it opens each page.
const BROWSER_OPTIONS = { preferEphemeralSession: true };

export const browser = {
  /** Resolves when the user closes the page, or when it redirects to `returnUrl`. */
  openPage: (url, returnUrl) => WebBrowser.openAuthSessionAsync(url, returnUrl, BROWSER_OPTIONS),
};
