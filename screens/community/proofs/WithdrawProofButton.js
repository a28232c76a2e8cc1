import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import TextButton from "../../../components/TextButton.js";
import { withdrawPaymentProof } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function WithdrawProofButton({ proof: { id: proofId, amountIdr } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useCommunityMutation(withdrawPaymentProof, {
    onSuccess: () => setIsOpen(false),
  });
  const label = t("community.proofs.withdraw");

  return (
    <>
      <TextButton tone="danger" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          isDestructive
          title={t("community.proofs.withdrawTitle")}
          message={t("community.proofs.withdrawMessage", { amountIdr })}
          confirmLabel={label}
          mutation={mutation}
          onConfirm={() => mutation.run({ proofId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
