import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import { issueOneOffBill } from "../../../data/community/commands.js";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { oneOffBillSchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useRecoverableCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DayField from "../shared/DayField.js";
import BillingTotal from "./BillingTotal.js";
import RecipientField from "./RecipientField.js";

const DEFAULT_TERM_DAYS = 14;

export default function OneOffBillForm({ activeMemberCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const now = useNow();
  const [draft, setDraft] = useState(null);
  const form = useSchemaForm(oneOffBillSchema, {
    title: "",
    amountIdr: "",
    dueDate: shiftPeriod(today, DEFAULT_TERM_DAYS),
    memberIds: null,
  });
  const issueBill = useRecoverableCommunityMutation(issueOneOffBill, {
    describeInput: ({ title, amountIdr }) => ({ subject: title, amountIdr }),
    successMessage: t("community.billing.issued"),
    onSuccess() {
      setDraft(null);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t("community.oneOff.title")}
      form={form}
      mutation={issueBill}
      submitLabel={t("community.oneOff.review")}
      onSubmit={setDraft}
    >
      <FormField
        form={form}
        name="title"
        label={t("community.oneOff.name")}
        placeholder={t("community.oneOff.namePlaceholder")}
      />
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("community.billing.amountEach")}
      />
      <FormField
        form={form}
        name="dueDate"
        as={DayField}
        minimumDate={now}
        label={t("community.bills.dueDate")}
      />
      <FormField
        form={form}
        name="memberIds"
        as={RecipientField}
        activeMemberCount={activeMemberCount}
      />
      {draft && !issueBill.pendingSave && (
        <ConfirmSheet
          title={t("community.oneOff.confirmTitle")}
          message={t("community.oneOff.confirmMessage", {
            date: formatPeriod(draft.dueDate, "longDate"),
          })}
          confirmLabel={t("community.billing.issue")}
          mutation={issueBill}
          onConfirm={() => issueBill.run(draft)}
          onClose={() => setDraft(null)}
        >
          <BillingTotal
            title={draft.title}
            memberCount={draft.memberIds?.length ?? activeMemberCount}
            amountIdr={draft.amountIdr}
          />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
