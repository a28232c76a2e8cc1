import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { projectOpenBills } from "../../../domain/community/paymentProof.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import ProofForm from "./ProofForm.js";

export default function ProofFormScreen({ route }) {
  const { t } = useTranslation();
  const result = useMemberAccount(useCommunity().membership.memberId);

  return (
    <RecordScreen title={t("community.proofs.formTitle")} result={result}>
      {(account) => (
        <ProofForm openBills={projectOpenBills(account)} billId={route.params?.billId} />
      )}
    </RecordScreen>
  );
}
