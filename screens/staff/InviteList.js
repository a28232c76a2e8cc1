import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import { usePendingInvites } from "../../hooks/staff/useStaff.js";
import InviteRow from "./InviteRow.js";

export default function InviteList() {
  const { t } = useTranslation();
  const invites = usePendingInvites();

  return (
    <PaginatedList
      result={invites}
      emptyState={
        <EmptyState
          illustration="chat"
          title={t("staff.noInviteTitle")}
          hint={t("staff.noInviteHint")}
        />
      }
      renderItem={({ item }) => <InviteRow invite={item} />}
    />
  );
}
