import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import { useDevice } from "../../hooks/useDevice.js";
import { colors, radii, spacing } from "../../theme/index.js";
import Card from "../Card.js";
import IconButton from "../IconButton.js";
import PermissionState from "../PermissionState.js";
import Text from "../Text.js";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };
const REPEAT_INTERVAL_MS = 2500;
const CORNER_ROTATIONS = ["0deg", "90deg", "180deg", "270deg"];

/**
 * A viewfinder that calls `onScan(text)` once for each time that a QR code enters it. It takes its
 * parent's free height, unless `isCompact` leaves room for a list of results.
 */
export default function QrScanner({ hint, isCompact = false, onScan }) {
  const { t } = useTranslation();
  const { camera, haptics } = useDevice();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastScanRef = useRef({ text: null, scannedAtMs: 0 });

  // The camera repeats the event for as long as the code is visible.
  function handleBarcode({ data: text }) {
    const lastScan = lastScanRef.current;
    lastScanRef.current = { text, scannedAtMs: Date.now() };
    if (text === lastScan.text && Date.now() - lastScan.scannedAtMs < REPEAT_INTERVAL_MS) return;
    haptics.notifySuccess();
    onScan(text);
  }

  if (permission === "denied") {
    return (
      <Card style={styles.deniedCard}>
        <PermissionState
          icon="camera-outline"
          title={t("camera.deniedTitle")}
          hint={t("camera.deniedScanHint")}
        />
      </Card>
    );
  }

  return (
    <View style={[styles.viewfinder, !isCompact && styles.fill]}>
      {permission === "granted" && isFocused && (
        <camera.CameraView
          barcodeScannerSettings={SCANNER_SETTINGS}
          enableTorch={isTorchOn}
          onBarcodeScanned={handleBarcode}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.target, isCompact && styles.compactTarget]}>
        {CORNER_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={styles.corner} />
          </View>
        ))}
      </View>
      <View style={styles.hint}>
        {" "}
        <Text variant="label" tone="inverse" align="center">
          {hint}
        </Text>
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? "flash" : "flash-outline"}
          variant={isTorchOn ? "selected" : "inverse"}
          label={t("camera.torch")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deniedCard: { padding: 0 },
  viewfinder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.md,
    overflow: "hidden",
    backgroundColor: colors.cameraBackground,
    borderRadius: radii.card,
  },
  fill: { flexGrow: 1, minHeight: 290 },
  target: { width: 180, height: 180, pointerEvents: "none" },
  compactTarget: { width: 132, height: 132, marginTop: spacing.sm },
  corner: {
    width: 40,
    height: 40,
    borderColor: colors.accent,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.input,
    borderTopWidth: 4,
  },
  // The scrim keeps white text and icons legible while the camera shows white paper.
  hint: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.cameraScrim,
    borderRadius: radii.tile,
  },
  torch: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    backgroundColor: colors.cameraScrim,
    borderRadius: radii.pill,
  },
});
