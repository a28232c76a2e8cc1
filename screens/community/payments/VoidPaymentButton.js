import { useState } from "react";
import { useTranslation } from "react-i18next";
import ReasonSheet from "../../../components/ReasonSheet.js";
import TextButton from "../../../components/TextButton.js";
import { voidDuesPayment } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import CorrectionNotice from "../cashBook/CorrectionNotice.js";

export default function VoidPaymentButton({
  payment: { id: paymentId, kind, memberName, amountIdr, period },
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useCommunityMutation(voidDuesPayment, { onSuccess: () => setIsOpen(false) });
  const label = t(`community.voidPayment.${kind}.confirm`);

  return (
    <>
      <TextButton tone="danger" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t(`community.voidPayment.${kind}.title`)}
          message={t(`community.voidPayment.${kind}.message`, {
            name: memberName,
            amountIdr: Math.abs(amountIdr),
          })}
          confirmLabel={label}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ paymentId, reason })}
          onClose={() => setIsOpen(false)}
        >
          <CorrectionNotice period={period} />
        </ReasonSheet>
      )}
    </>
  );
}
