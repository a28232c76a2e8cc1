import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../hooks/useDevice.js";
import { colors, radii, spacing } from "../../theme/index.js";
import MapMarker from "./MapMarker.js";

/**
 * A map of `markers`, `{ id, lat, lng, icon, tone, label? }`, with the control `action` in its
 * corner. Keep `region` in state: a new object moves the map. Renders nothing in a build without maps.
 */
export default function MapCard({ height = 320, action, ...mapProps }) {
  const { t } = useTranslation();
  const { map } = useDevice();
  if (!map.isAvailable) return null;

  return (
    <View aria-label={t("location.map")} style={[styles.card, { height }]}>
      <map.MapView renderMarker={(marker) => <MapMarker {...marker} />} {...mapProps} />
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  action: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
