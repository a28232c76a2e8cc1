import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import StatusBadge from "../../components/StatusBadge.js";
import { isFormerStaff } from "../../domain/staff/staff.js";
import { useSession } from "../../hooks/useSession.js";
import { ROLE_STYLES } from "./roleStyles.js";

export default function StaffRow({ staff, onPress }) {
  const { t } = useTranslation();
  const { user, getBranch } = useSession();
  const { id, name, role, branchId, active } = staff;
  const hasLeft = isFormerStaff(staff);
  const branch = role === "owner" ? t("common.allBranches") : getBranch(branchId).name;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={id === user.uid ? t("staff.ownName", { name }) : name}
      subtitle={staff.hasPin ? t("pins.branchWithPin", { branch }) : branch}
      trailing={
        <StatusBadge
          tone={active ? ROLE_STYLES[role].tone : "neutral"}
          icon={hasLeft ? "exit-outline" : ROLE_STYLES[role].icon}
          label={hasLeft ? t("staff.left") : t(`roles.${role}`)}
        />
      }
      onPress={hasLeft ? null : () => onPress(staff)}
    />
  );
}
