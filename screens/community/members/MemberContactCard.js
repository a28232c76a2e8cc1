import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import IconButton from "../../../components/IconButton.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { useDuesReminder } from "../../../hooks/community/useDuesReminder.js";
import { useSharing } from "../../../hooks/useSharing.js";
import ReminderButton from "../reminders/ReminderButton.js";
import { useReminderDescription } from "../reminders/useReminderDescription.js";

export default function MemberContactCard({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWhatsApp } = useSharing();
  const { canRemind } = useDuesReminder();
  const describeReminder = useReminderDescription();
  const { id: memberId, name, ownerName, phone, balanceIdr, businessId } = account;
  const phoneText = phone ? formatPhoneNumber(phone) : t("community.members.noPhone");

  function renderWhatsAppButton() {
    if (canRemind(account)) return <ReminderButton account={account} />;
    if (!phone) return null;
    return (
      <IconButton
        icon="logo-whatsapp"
        label={t("community.members.chat", { name })}
        onPress={() => openWhatsApp({ phone })}
      />
    );
  }

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={ownerName || name} />}
        title={ownerName || name}
        subtitle={balanceIdr > 0 ? `${phoneText}\n${describeReminder(account)}` : phoneText}
        action={renderWhatsAppButton()}
      />
      {businessId !== null && wasAdmitted(account) && (
        <ListRow
          leading={<IconTile icon="link-outline" tone="aqua" />}
          title={account.businessName}
          subtitle={t("community.link.linkedBusiness")}
        />
      )}
      {businessId === null && account.status === "active" && (
        <ListRow
          leading={<IconTile icon="link-outline" tone="aqua" />}
          title={t("community.invite.personalTitle")}
          subtitle={t("community.members.linkHint")}
          onPress={() => navigation.navigate("CommunityPersonalCode", { memberId })}
        />
      )}
    </ListCard>
  );
}
