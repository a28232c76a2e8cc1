import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useUnreviewedCount } from "../../hooks/audit/useAuditEvents.js";

export default function AuditAttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreviewedCount();
  if (count <= 0) return null;

  return (
    <ListRow
      leading={<IconTile icon="flag-outline" tone="warning" />}
      title={t("auditReview.attentionTitle", { count })}
      subtitle={t("auditEvents.description")}
      onPress={() => navigation.navigate("AuditEventList")}
    />
  );
}
