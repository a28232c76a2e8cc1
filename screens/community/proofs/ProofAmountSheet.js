import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import { acceptPaymentProof } from "../../../data/community/commands.js";
import { proofAcceptanceSchema } from "../../../domain/community/schemas.js";
import { rupiahSchema } from "../../../domain/fieldSchemas.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import AllocationList from "../payments/AllocationList.js";
import { useReceiptRedirect } from "../payments/useReceiptRedirect.js";

/** Accepts `proof` at the amount that reached the bank account. */
export default function ProofAmountSheet({ proof, openBills, onClose }) {
  const { t } = useTranslation();
  const redirectToReceipt = useReceiptRedirect();
  const form = useSchemaForm(proofAcceptanceSchema, { amountIdr: proof.amountIdr });
  const amountText = useWatch({ control: form.control, name: "amountIdr" });
  const mutation = useCommunityMutation(acceptPaymentProof, {
    onSuccess: ({ paymentId }) => redirectToReceipt(paymentId),
  });

  return (
    <FormSheet
      title={t("community.proofs.changeAmount")}
      form={form}
      mutation={mutation}
      submitLabel={t("community.proofs.acceptAmount")}
      onSubmit={({ amountIdr }) => mutation.run({ proofId: proof.id, amountIdr })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("community.payments.amount")}
        hint={t("community.proofs.claimedAmount", {
          name: proof.memberName,
          amountIdr: proof.amountIdr,
        })}
      />
      <AllocationList
        amountIdr={rupiahSchema.safeParse(amountText).data ?? 0}
        openBills={openBills}
        chosenBillIds={proof.billIds}
      />
    </FormSheet>
  );
}
