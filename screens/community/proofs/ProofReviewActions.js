import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ErrorText from "../../../components/ErrorText.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import { acceptPaymentProof, rejectPaymentProof } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useReceiptRedirect } from "../payments/useReceiptRedirect.js";

const SUGGESTED_REASONS = ["missing", "unreadable", "used"];

export default function ProofReviewActions({ proof: { id: proofId, memberName, amountIdr } }) {
  const { t } = useTranslation();
  const redirectToReceipt = useReceiptRedirect();
  const [isRejecting, setIsRejecting] = useState(false);
  const acceptPaymentProofMutation = useCommunityMutation(acceptPaymentProof, {
    onSuccess: ({ paymentId }) => redirectToReceipt(paymentId),
  });
  const rejectPaymentProofMutation = useCommunityMutation(rejectPaymentProof, {
    onSuccess: () => setIsRejecting(false),
  });

  return (
    <>
      <ErrorText error={acceptPaymentProofMutation.error} />
      <Row>
        <Button
          variant="outline"
          label={t("community.members.reject")}
          disabled={acceptPaymentProofMutation.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <SaveButton
          fill
          mutation={acceptPaymentProofMutation}
          label={t("community.proofs.accept")}
          onPress={() => acceptPaymentProofMutation.run({ proofId, amountIdr })}
        />
      </Row>
      {isRejecting && (
        <ReasonSheet
          title={t("community.proofs.rejectTitle")}
          message={t("community.proofs.rejectMessage", { name: memberName })}
          confirmLabel={t("community.proofs.rejectConfirm")}
          suggestions={SUGGESTED_REASONS.map((name) => t(`community.proofs.rejectReasons.${name}`))}
          mutation={rejectPaymentProofMutation}
          onConfirm={(reason) => rejectPaymentProofMutation.run({ proofId, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
