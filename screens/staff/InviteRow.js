import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { formatAccessCode } from "../../domain/accessCode.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { ROLE_STYLES } from "./roleStyles.js";

export default function InviteRow({ invite: { id: code, role, branchId, expiresAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getBranch } = useSession();
  const { formatDate } = useFormatters();
  const assignmentText = `${t(`roles.${role}`)} · ${getBranch(branchId).name}`;
  const expiryText = t("staff.inviteExpiry", { expiry: formatDate(expiresAt, "dayMonthTime") });
  const params = { code, role, branchId, expiresAtMs: expiresAt.getTime() };

  return (
    <ListRow
      leading={<IconTile {...ROLE_STYLES[role]} />}
      title={formatAccessCode(code)}
      subtitle={`${assignmentText}\n${expiryText}`}
      onPress={() => navigation.navigate("InviteDetail", params)}
    />
  );
}
