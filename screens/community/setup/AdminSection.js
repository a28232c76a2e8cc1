import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import ListCard from "../../../components/ListCard.js";
import QueryView from "../../../components/QueryView.js";
import SectionHeader from "../../../components/SectionHeader.js";
import {
  canBecomeAdmin,
  getAdminRole,
  listAdminBusinessIds,
  MAX_OFFICER_COUNT,
} from "../../../domain/community/roles.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useAdmins } from "../../../hooks/community/useCommunityRecords.js";
import MemberActionSheet from "../members/MemberActionSheet.js";
import MemberPickerSheet from "../members/MemberPickerSheet.js";
import MemberRow from "../members/MemberRow.js";
import StandingBadge from "../members/StandingBadge.js";

/** Lists the manager and the officers. The manager appoints and dismisses officers here. */
export default function AdminSection() {
  const { t } = useTranslation();
  const { community, isManager } = useCommunity();
  const [isPicking, setIsPicking] = useState(false);
  const [confirmation, setConfirmation] = useState(null);
  const result = useAdmins();
  const canAppoint = isManager && community.officerBusinessIds.length < MAX_OFFICER_COUNT;

  function confirmAppointment(account) {
    setIsPicking(false);
    setConfirmation({ account, action: "appointment" });
  }

  function renderAdmin(member) {
    const adminRole = getAdminRole(community, member.businessId);
    const canDismiss = isManager && adminRole === "officer";
    return (
      <MemberRow
        key={member.id}
        member={member}
        trailing={!canDismiss && <StandingBadge standing={adminRole} />}
        action={
          canDismiss && (
            <IconButton
              icon="close"
              label={t("community.officers.dismiss", { name: member.name })}
              onPress={() => setConfirmation({ account: member, action: "dismissal" })}
            />
          )
        }
      />
    );
  }

  function renderAdmins(members) {
    const admins = listAdminBusinessIds(community).flatMap((businessId) =>
      members.filter((member) => member.businessId === businessId),
    );
    return <ListCard>{admins.map(renderAdmin)}</ListCard>;
  }

  return (
    <>
      <SectionHeader
        title={t("community.officers.title")}
        action={
          canAppoint && { label: t("community.officers.add"), onPress: () => setIsPicking(true) }
        }
      />
      <QueryView result={result} skeletonHeights={[72]}>
        {renderAdmins}
      </QueryView>
      {isPicking && (
        <MemberPickerSheet
          title={t("community.officers.add")}
          hint={t("community.officers.hint", { limit: MAX_OFFICER_COUNT })}
          isSelectable={(account) =>
            canBecomeAdmin(account) && !getAdminRole(community, account.businessId)
          }
          onSelect={confirmAppointment}
          onClose={() => setIsPicking(false)}
        />
      )}
      {confirmation && (
        <MemberActionSheet {...confirmation} onClose={() => setConfirmation(null)} />
      )}
    </>
  );
}
