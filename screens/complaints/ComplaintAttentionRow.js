import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useLatestUnresolvedComplaints } from "../../hooks/complaints/useComplaints.js";

export default function ComplaintAttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [complaint, otherComplaint] = useLatestUnresolvedComplaints().data ?? [];
  if (!complaint) return null;

  const { id: complaintId, orderCode, customerName: name } = complaint;

  return (
    <ListRow
      leading={<IconTile icon="chatbox-ellipses-outline" tone="warning" />}
      title={t("complaints.unresolved")}
      subtitle={otherComplaint ? t("deliveries.andOthers", { name }) : `${name} · ${orderCode}`}
      onPress={() =>
        otherComplaint
          ? navigation.navigate("ComplaintList")
          : navigation.navigate("ComplaintDetail", { complaintId })
      }
    />
  );
}
