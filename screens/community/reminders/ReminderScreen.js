import { useTranslation } from "react-i18next";
import GroupedList from "../../../components/GroupedList.js";
import IconButton from "../../../components/IconButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useMemberAccounts, useOverview } from "../../../hooks/community/useCommunityRecords.js";
import AccountListEmptyState from "../members/AccountListEmptyState.js";
import ArrearsRow from "./ArrearsRow.js";
import ReminderStepper from "./ReminderStepper.js";
import TotalArrearsBanner from "./TotalArrearsBanner.js";

export default function ReminderScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: overview } = useOverview();
  const debtors = useMemberAccounts("arrears");
  const hasDebtors = debtors.data?.length > 0;

  return (
    <ScreenContainer
      title={t("community.reminders.title")}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="create-outline"
          label={t("community.template.title")}
          onPress={() => navigation.navigate("CommunityReminderTemplate")}
        />
      }
      footer={hasDebtors && <ReminderStepper debtors={debtors} />}
    >
      <GroupedList
        result={debtors}
        header={hasDebtors && overview && <TotalArrearsBanner overview={overview} />}
        emptyState={<AccountListEmptyState filter="arrears" />}
        renderRow={(account) => <ArrearsRow account={account} />}
      />
    </ScreenContainer>
  );
}
