import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { useAuditEventText } from "./useAuditEventText.js";

export default function AuditEventRow({ auditEvent, timeStyle, onPress }) {
  const { t } = useTranslation();
  const { reason, isReviewed } = auditEvent;
  const { tile, title, amount, amountTone, subject, staff, time } = useAuditEventText(
    auditEvent,
    timeStyle,
  );
  const details = [subject, reason && `“${reason}”`].filter(Boolean).join(" · ");

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile {...tile} />
      <Column fill gap={2}>
        <Row align="flex-start">
          <Text variant="bodyStrong" style={styles.text}>
            {title}
          </Text>
          <Text variant="bodyStrong" tone={amountTone}>
            {amount}
          </Text>
        </Row>
        {Boolean(details) && (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        )}
        <Row>
          <Text variant="caption" tone="secondary" style={styles.text}>
            {`${staff.label} · ${time}`}
          </Text>
          {isReviewed && (
            <StatusBadge tone="success" icon="checkmark-done" label={t("auditReview.reviewed")} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 10 },
  text: { flex: 1 },
});
