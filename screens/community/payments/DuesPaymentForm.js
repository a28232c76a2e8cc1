import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import ListCard from "../../../components/ListCard.js";
import { recordDuesPayment } from "../../../data/community/commands.js";
import { duesPaymentSchema } from "../../../domain/community/schemas.js";
import { useMemberPaymentMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import PaymentMethodPicker from "../../payments/PaymentMethodPicker.js";
import MemberRow from "../members/MemberRow.js";
import AllocationFields, { getAllocationDefaults } from "./AllocationFields.js";
import { useReceiptRedirect } from "./useReceiptRedirect.js";

export default function DuesPaymentForm({ account, billId }) {
  const { t } = useTranslation();
  const redirectToReceipt = useReceiptRedirect();
  const { id: memberId, openBills, pendingProofs } = account;
  const form = useSchemaForm(duesPaymentSchema, {
    ...getAllocationDefaults(openBills, billId),
    method: "cash",
    note: "",
  });
  const recordPayment = useMemberPaymentMutation(recordDuesPayment, {
    memberId,
    memberName: account.name,
    onSuccess: (_, { saveId }) => redirectToReceipt(saveId),
  });

  function submitPayment(payment) {
    // A chosen bill that another device settled has left the preview.
    const billIds = payment.billIds.filter((id) => openBills.some((bill) => bill.id === id));
    recordPayment.run({ ...payment, billIds, memberId });
  }

  return (
    <FormScreen
      title={t("community.payments.title")}
      form={form}
      mutation={recordPayment}
      submitLabel={t("community.payments.save")}
      onSubmit={submitPayment}
    >
      <ListCard>
        <MemberRow member={account} />
      </ListCard>
      {pendingProofs.length > 0 && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t("community.payments.pendingProofNotice")}
        />
      )}
      <AllocationFields
        form={form}
        openBills={openBills}
        amountLabel={t("community.payments.amount")}
      >
        <FormField form={form} name="method" as={PaymentMethodPicker} />
      </AllocationFields>
      <FormField form={form} name="note" label={t("common.note")} />
    </FormScreen>
  );
}
