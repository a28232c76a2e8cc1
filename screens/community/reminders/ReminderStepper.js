import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import Text from "../../../components/Text.js";
import { needsReminder } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useDuesReminder } from "../../../hooks/community/useDuesReminder.js";
import { colors } from "../../../theme/index.js";

/** Offers the next member in the paginated `debtors` who needs a reminder today. */
export default function ReminderStepper({ debtors }) {
  const { t } = useTranslation();
  const { community, today } = useCommunity();
  const { openReminder, mutation } = useDuesReminder();
  const [skippedIds, setSkippedIds] = useState([]);
  const { data: accounts, hasMore, loadMore } = debtors;
  const nextAccount = accounts.find(
    (account) =>
      !skippedIds.includes(account.id) && needsReminder(account, today, community.timeZone),
  );

  useEffect(() => {
    if (!nextAccount && hasMore) loadMore();
  }, [accounts, nextAccount, hasMore, loadMore]);

  if (!nextAccount && hasMore) return <ActivityIndicator color={colors.primary} />;
  if (!nextAccount)
    return (
      <Banner
        tone="success"
        icon="checkmark-done-outline"
        title={t("community.reminders.finished")}
      />
    );
  return (
    <>
      <Text variant="label" numberOfLines={1}>
        {t("community.reminders.next", { name: nextAccount.name })}
      </Text>
      <Row>
        <Button
          variant="outline"
          label={t("community.reminders.skip")}
          onPress={() => setSkippedIds([...skippedIds, nextAccount.id])}
        />
        <SaveButton
          fill
          mutation={mutation}
          icon="logo-whatsapp"
          label={t("community.reminders.open")}
          onPress={() => openReminder(nextAccount)}
        />
      </Row>
    </>
  );
}
