import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatRupiah, formatSignedRupiah } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

const KIND_STYLES = {
  discount: { icon: "pricetag-outline", tone: "violet" },
  correction: { icon: "create-outline", tone: "primary", isSigned: true },
  lineMismatch: { icon: "warning-outline", tone: "danger" },
  void: { icon: "arrow-undo-outline", tone: "danger" },
  refund: { icon: "return-down-back-outline", tone: "danger" },
  cancellation: { icon: "close-circle-outline", tone: "danger" },
  unpaidHandover: { icon: "wallet-outline", tone: "warning" },
  expenseVoid: { icon: "cash-outline", tone: "neutral" },
  variance: { icon: "calculator-outline", tone: "warning", isSigned: true },
};

export default function AuditEventRow({ auditEvent }) {
  const { kind, branchId, at, staffName, amountIdr, reason } = auditEvent;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branch = useSession().getBranch(branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const { icon, tone, isSigned } = KIND_STYLES[kind];

  function formatSubject({ orderCode, customerName, category }) {
    if (orderCode) return `${orderCode} · ${customerName}`;
    return category ? t(`expenseCategories.${category}`) : t("auditEvents.sessionClosing");
  }

  function openRecord({ orderId, expenseId, sessionId }) {
    if (orderId) navigation.navigate("OrderDetail", { orderId });
    else if (expenseId) navigation.navigate("ExpenseDetail", { expenseId });
    else navigation.navigate("CashSessionDetail", { sessionId });
  }

  return (
    <Touchable onPress={() => openRecord(auditEvent)} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap={2}>
        <Row align="flex-start">
          <Text variant="bodyStrong" style={styles.title}>
            {t(`auditEvents.kinds.${kind}`)}
          </Text>
          <Text variant="bodyStrong" tone={tone}>
            {isSigned ? formatSignedRupiah(amountIdr) : formatRupiah(amountIdr)}
          </Text>
        </Row>
        <Text variant="caption">{formatSubject(auditEvent)}</Text>
        {Boolean(reason) && <Text variant="captionStrong">{`“${reason}”`}</Text>}
        <Text variant="caption" tone="secondary">
          {`${formatDate(at, "time")} · ${staffName} · ${branch.name}`}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, paddingVertical: 10 },
  title: { flex: 1 },
});
