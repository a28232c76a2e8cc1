import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { useSession } from "../../../hooks/useSession.js";

export default function RejectedKeyAttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, business } = useSession();

  if (staff.role !== "owner" || !business.isGatewayKeyRejected) return null;
  return (
    <ListRow
      leading={<IconTile icon="key-outline" tone="danger" />}
      title={t("gateway.rejectedTitle")}
      subtitle={t("gateway.rejectedHint")}
      onPress={() => navigation.navigate("Gateway")}
    />
  );
}
