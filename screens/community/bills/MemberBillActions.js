import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import { isBillOpen } from "../../../domain/community/bill.js";
import { isCommunityClosed } from "../../../domain/community/community.js";
import { findPendingProof } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";

export default function MemberBillActions({ bill, account, onOpenRoute }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const proof = findPendingProof(account, bill.id);

  if (!isBillOpen(bill) || isCommunityClosed(community)) return null;
  if (proof) {
    return (
      <Button
        variant="tonal"
        label={t("community.proofs.viewProof")}
        onPress={() => onOpenRoute("CommunityProof", { proofId: proof.id })}
      />
    );
  }
  return (
    <Button
      label={t("community.proofs.payAndSend")}
      onPress={() => onOpenRoute("CommunityProofForm", { billId: bill.id })}
    />
  );
}
