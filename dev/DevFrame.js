import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, shadows } from "../theme/index.js";
import "./browser.css";

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_UNFRAMED_WIDTH = 520;

/** In a wide browser window, loads the app in an iframe, so that sheets have a phone's width too. */
export default function DevFrame({ panel, children }) {
  const { width } = useWindowDimensions();

  if (Platform.OS === "web" && width > MAX_UNFRAMED_WIDTH) {
    return (
      <View style={styles.backdrop}>
        <View style={styles.phone}>
          <iframe title="Lipat" src={window.location.href} style={{ flex: 1, border: 0 }} />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.app}>
      {children}
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.disabled,
  },
  phone: {
    ...PHONE_SIZE,
    maxHeight: "96%",
    overflow: "hidden",
    borderRadius: radii.sheet,
    ...shadows.floating,
  },
});
