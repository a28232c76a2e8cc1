import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "../../components/Text.js";
import { radii, tones } from "../../theme/index.js";

export default function RowNumber({ rowNumber, tone }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={t("imports.rowNumber", { rowNumber })}
      style={[styles.circle, { backgroundColor: tones[tone].tint }]}
    >
      <Text variant="label" tone={tone}>
        {rowNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
