import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { spacing } from "../../../theme/index.js";
import { matrixStyles } from "./matrixStyles.js";

/** The month columns, with buttons that call `onShift(monthCount)` within `range`. */
export default function MatrixHeader({ periods, range, onShift }) {
  const { t } = useTranslation();
  const { currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();

  return (
    <Row gap={0} style={[matrixStyles.row, matrixStyles.firstRow, styles.header]}>
      <Row style={[matrixStyles.nameCell, styles.buttons]}>
        <IconButton
          icon="chevron-back"
          label={t("common.previous")}
          disabled={!range || periods[0] <= range.min}
          onPress={() => onShift(-periods.length)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("common.next")}
          disabled={!range || periods.at(-1) >= range.max}
          onPress={() => onShift(periods.length)}
        />
      </Row>
      {periods.map((period) => (
        <View key={period} style={matrixStyles.cell}>
          <Text
            variant="captionStrong"
            tone={period === currentPeriod ? "primary" : "default"}
            maxFontSizeMultiplier={1.3}
          >
            {formatPeriod(period, "shortMonth")}
          </Text>
          <Text variant="micro" tone="secondary" maxFontSizeMultiplier={1.3}>
            {formatPeriod(period, "year")}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.gutter },
  buttons: { paddingVertical: spacing.xs },
});
