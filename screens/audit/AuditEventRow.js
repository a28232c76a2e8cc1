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
import { getRecordRoute, GROUP_STYLES } from "./auditDisplay.js";

export default function AuditEventRow({ auditEvent }) {
  const { kind, branchId, at, staffName, amountIdr, reason } = auditEvent;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branch = useSession().getBranch(branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const { icon, tone, isSigned } = GROUP_STYLES[auditEvent.group];
  const route = getRecordRoute(auditEvent);

  return (
    <Touchable onPress={() => navigation.navigate(route.name, route.params)} style={styles.row}>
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
        <Text variant="caption">{auditEvent.subject}</Text>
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
