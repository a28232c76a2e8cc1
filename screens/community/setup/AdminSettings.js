import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { canBecomeAdmin } from "../../../domain/community/roles.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import HandoverSheet from "../members/HandoverSheet.js";
import MemberPickerSheet from "../members/MemberPickerSheet.js";

const LINKS = [
  { routeName: "CommunityEdit", icon: "create-outline", tone: "primary" },
  { routeName: "CommunityDuesPlan", icon: "calendar-outline", tone: "violet" },
  { routeName: "CommunityInvite", icon: "qr-code-outline", tone: "aqua" },
  { routeName: "CommunityReminderTemplate", icon: "logo-whatsapp", tone: "success" },
];

export default function AdminSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membership, isManager } = useCommunity();
  const [isPicking, setIsPicking] = useState(false);
  const [successor, setSuccessor] = useState(null);

  return (
    <>
      <ListCard>
        {LINKS.map(({ routeName, icon, tone }) => (
          <ListRow
            key={routeName}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`community.settings.links.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        {isManager && (
          <ListRow
            leading={<IconTile icon="ribbon-outline" tone="warning" />}
            title={t("community.handover.open")}
            subtitle={t("community.handover.hint")}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListCard>
      {isPicking && (
        <MemberPickerSheet
          title={t("community.handover.pickTitle")}
          isSelectable={(account) => canBecomeAdmin(account) && account.id !== membership.memberId}
          onSelect={setSuccessor}
          onClose={() => setIsPicking(false)}
        >
          {successor && <HandoverSheet account={successor} onClose={() => setSuccessor(null)} />}
        </MemberPickerSheet>
      )}
    </>
  );
}
