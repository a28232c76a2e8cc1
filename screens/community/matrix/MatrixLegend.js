import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { spacing } from "../../../theme/index.js";
import { BILL_STATE_STYLES } from "../bills/billDisplay.js";
import BillStateTile from "./BillStateTile.js";

export default function MatrixLegend() {
  const { t } = useTranslation();

  return (
    <Row wrap aria-hidden gap={spacing.xs} style={styles.legend}>
      {Object.keys(BILL_STATE_STYLES).map((state) => (
        <Row key={state} gap={spacing.xs} style={styles.item}>
          <BillStateTile state={state} size={20} />
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.1}>
            {t(`community.billStates.${state}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: spacing.sm },
  item: { marginRight: spacing.xs },
});
