import { useTranslation } from "react-i18next";
import QueryView from "../../../components/QueryView.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import AllocationList from "../payments/AllocationList.js";

/** Previews how accepting `proof` would settle the member's bills as they are now. */
export default function ProofAllocation({ proof }) {
  const { t } = useTranslation();
  const result = useMemberAccount(proof.memberId);

  return (
    <>
      <SectionHeader title={t("community.payments.allocation")} />
      <QueryView result={result} skeletonHeights={[130]}>
        {(account) => (
          <AllocationList
            amountIdr={proof.amountIdr}
            openBills={account.openBills}
            chosenBillIds={proof.billIds}
          />
        )}
      </QueryView>
    </>
  );
}
