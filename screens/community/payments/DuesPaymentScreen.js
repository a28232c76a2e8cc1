import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import DuesPaymentForm from "./DuesPaymentForm.js";

export default function DuesPaymentScreen({ route }) {
  const { t } = useTranslation();
  const { memberId, billId } = route.params;

  return (
    <RecordScreen title={t("community.payments.title")} result={useMemberAccount(memberId)}>
      {(account) => <DuesPaymentForm account={account} billId={billId} />}
    </RecordScreen>
  );
}
