import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../theme/index.js";
import PageBackground from "./PageBackground.js";
import Toast from "./Toast.js";

/** A page without a header, for a state that replaces the whole navigator. */
export default function NoticePage({ children }) {
  const insets = useSafeAreaInsets();

  return (
    <PageBackground style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Toast />
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
});
