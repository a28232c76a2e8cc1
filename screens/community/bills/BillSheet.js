import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import QueryView from "../../../components/QueryView.js";
import Sheet from "../../../components/Sheet.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useBill, useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import { combineResults } from "../../../hooks/useLiveData.js";
import AdminBillActions from "./AdminBillActions.js";
import BillDetails from "./BillDetails.js";
import BillStateBadge from "./BillStateBadge.js";
import MemberBillActions from "./MemberBillActions.js";

/** A bill's amounts and receipts, with the actions of the user's role. */
export default function BillSheet({ billId, memberId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useCommunity();
  const { formatBillTitle } = useCommunityFormatters();
  const result = combineResults({ bill: useBill(billId), account: useMemberAccount(memberId) });
  const { bill, account } = result.data ?? {};
  const Actions = isAdmin ? AdminBillActions : MemberBillActions;

  function openRoute(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet
      title={bill ? formatBillTitle(bill) : t("community.bills.title")}
      headerRight={bill && <BillStateBadge bill={bill} account={account} />}
      footer={
        bill &&
        !bill.isDuplicate && (
          <Actions bill={bill} account={account} onOpenRoute={openRoute} onClose={onClose} />
        )
      }
      onClose={onClose}
    >
      <QueryView result={result} skeletonHeights={[160]}>
        {() => <BillDetails bill={bill} account={account} onOpenRoute={openRoute} />}
      </QueryView>
    </Sheet>
  );
}
