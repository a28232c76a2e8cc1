import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import PhotoField from "../../../components/camera/PhotoField.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { addCashBookEntry } from "../../../data/community/commands.js";
import {
  CASH_ENTRY_KINDS,
  exceedsBalance,
  getMaxOpeningDate,
  hasOpeningBalance,
} from "../../../domain/community/cashBook.js";
import { cashEntrySchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useRecoverableCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DayField from "../shared/DayField.js";

export default function CashEntryForm({ cashBook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, currentPeriod } = useCommunity();
  const now = useNow();
  const [excessExpense, setExcessExpense] = useState(null);
  const form = useSchemaForm(cashEntrySchema, {
    kind: "expense",
    amountIdr: "",
    description: "",
    date: today,
    photo: null,
  });
  const [selectedKind, date] = useWatch({ control: form.control, name: ["kind", "date"] });
  const addEntry = useRecoverableCommunityMutation(addCashBookEntry, {
    describeInput: ({ description, amountIdr }) => ({ subject: description, amountIdr }),
    successMessage: t("community.cashEntry.saved"),
    onSuccess() {
      setExcessExpense(null);
      navigation.goBack();
    },
  });
  const acceptsOpening = !hasOpeningBalance(cashBook);
  const kindOptions = CASH_ENTRY_KINDS.filter((kind) => kind !== "opening" || acceptsOpening).map(
    (kind) => ({ value: kind, label: t(`community.cashKinds.${kind}`) }),
  );
  const maxOpeningDate = selectedKind === "opening" && getMaxOpeningDate(cashBook);

  function submitEntry(entry) {
    if (exceedsBalance(cashBook, entry)) setExcessExpense(entry);
    else addEntry.run(entry);
  }

  return (
    <FormScreen
      title={t("community.cashEntry.add")}
      form={form}
      mutation={addEntry}
      submitLabel={t("community.cashEntry.save")}
      onSubmit={submitEntry}
    >
      <FormField form={form} name="kind" as={SegmentedControl} options={kindOptions} />
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("community.cashEntry.amount")}
        hint={t("community.home.cashBalance", { amountIdr: cashBook.balanceIdr })}
      />
      <FormField
        form={form}
        name="description"
        label={t("community.cashEntry.description")}
        hint={t("community.cashEntry.descriptionHint")}
      />
      <FormField
        form={form}
        name="date"
        as={DayField}
        label={t("community.receipt.date")}
        hint={maxOpeningDate && t("community.cashEntry.openingDateHint", { date: maxOpeningDate })}
        maximumDate={now}
      />
      {!date.startsWith(currentPeriod) && (
        <Banner tone="warning" message={t("community.cashEntry.backdatedNotice")} />
      )}
      <FormField form={form} name="photo" as={PhotoField} label={t("community.cashEntry.photo")} />
      {excessExpense && !addEntry.pendingSave && (
        <ConfirmSheet
          title={t("community.cashEntry.excessTitle")}
          message={t("community.cashEntry.excessMessage", {
            amountIdr: excessExpense.amountIdr,
            balanceIdr: cashBook.balanceIdr,
          })}
          confirmLabel={t("community.cashEntry.excessConfirm")}
          cancelLabel={t("community.cashEntry.excessCancel")}
          mutation={addEntry}
          onConfirm={() => addEntry.run(excessExpense)}
          onClose={() => setExcessExpense(null)}
        />
      )}
    </FormScreen>
  );
}
