import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import ListRow from "../../../components/ListRow.js";
import { getArrears } from "../../../domain/community/memberStanding.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { joinDetails } from "../shared/joinDetails.js";
import ReminderButton from "./ReminderButton.js";
import { useReminderDescription } from "./useReminderDescription.js";

export default function ArrearsRow({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCommunity();
  const describeReminder = useReminderDescription();
  const { billCount, amountIdr } = getArrears(account, today);
  const summary = joinDetails([
    t("community.bills.count", { count: billCount }),
    formatRupiah(amountIdr),
    account.status !== "active" && t(`community.standings.${account.status}`),
  ]);
  const progress =
    account.pendingProofs.length > 0
      ? t("community.reminders.proofPending")
      : describeReminder(account);

  return (
    <ListRow
      leading={<Avatar name={account.name} />}
      title={account.name}
      subtitle={`${summary}\n${progress}`}
      action={<ReminderButton key={account.id} account={account} />}
      onPress={() => navigation.navigate("CommunityMember", { memberId: account.id })}
    />
  );
}
