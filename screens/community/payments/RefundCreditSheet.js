import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import Text from "../../../components/Text.js";
import { refundMemberCredit } from "../../../data/community/commands.js";
import { creditRefundSchema } from "../../../domain/community/schemas.js";
import { useMemberPaymentMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import PaymentMethodPicker from "../../payments/PaymentMethodPicker.js";

export default function RefundCreditSheet({ account: { id: memberId, name, creditIdr }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(creditRefundSchema, { amountIdr: creditIdr, method: "cash" });
  const refund = useMemberPaymentMutation(refundMemberCredit, {
    memberId,
    memberName: name,
    successMessage: t("community.refund.done"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("community.refund.title")}
      form={form}
      mutation={refund}
      submitLabel={t("community.refund.save")}
      onSubmit={(values) => refund.run({ ...values, memberId })}
      onClose={onClose}
    >
      <Text tone="secondary">{t("community.refund.message", { name, creditIdr })}</Text>
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("community.refund.amount")}
      />
      <FormField form={form} name="method" as={PaymentMethodPicker} />
    </FormSheet>
  );
}
