import { useState } from "react";
import { useTranslation } from "react-i18next";
import QueryView from "../../../components/QueryView.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import AllocationList from "../payments/AllocationList.js";
import ProofAmountSheet from "./ProofAmountSheet.js";

/** Previews how accepting `proof` would settle the member's bills as they are now. */
export default function ProofAllocation({ proof }) {
  const { t } = useTranslation();
  const { isAdmin } = useCommunity();
  const [isChangingAmount, setIsChangingAmount] = useState(false);
  const result = useMemberAccount(proof.memberId);

  return (
    <>
      <SectionHeader
        title={t("community.payments.allocation")}
        action={
          isAdmin && {
            label: t("community.proofs.changeAmount"),
            onPress: () => setIsChangingAmount(true),
          }
        }
      />
      <QueryView result={result} skeletonHeights={[130]}>
        {(account) => (
          <AllocationList
            amountIdr={proof.amountIdr}
            openBills={account.openBills}
            chosenBillIds={proof.billIds}
          />
        )}
      </QueryView>
      {isChangingAmount && result.data && (
        <ProofAmountSheet
          proof={proof}
          openBills={result.data.openBills}
          onClose={() => setIsChangingAmount(false)}
        />
      )}
    </>
  );
}
