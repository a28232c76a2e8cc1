import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import { usePendingInvites } from "../../hooks/staff/useStaff.js";
import InviteRow from "./InviteRow.js";

export default function InviteList() {
  const { t } = useTranslation();
  const invites = usePendingInvites();

  return (
    <GroupedList
      result={invites}
      emptyState={
        <EmptyState
          illustration="chat"
          title={t("staff.noInviteTitle")}
          hint={t("staff.noInviteHint")}
        />
      }
      renderRow={(invite) => <InviteRow invite={invite} />}
    />
  );
}
