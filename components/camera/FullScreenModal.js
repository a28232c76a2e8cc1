import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme/index.js";
import IconButton from "../IconButton.js";
import ModalLayer from "../ModalLayer.js";
import Row from "../Row.js";
import Text from "../Text.js";
import Toast from "../Toast.js";

/** The dark frame of the camera and the photo viewer. */
export default function FullScreenModal({ title, controls, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <Text role="heading" variant="section" tone="inverse">
            {title}
          </Text>
          <IconButton icon="close" variant="inverse" label={t("common.close")} onPress={onClose} />
        </Row>
        <View style={styles.content}>{children}</View>
        <Toast />
        <Row justify="center" gap={spacing.xl} style={styles.bar}>
          {controls}
        </Row>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.cameraBackground },
  bar: { padding: spacing.gutter },
  content: { flex: 1, justifyContent: "center" },
});
