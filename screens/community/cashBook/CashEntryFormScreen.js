import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import PhotoField from "../../../components/camera/PhotoField.js";
import ChipGroup from "../../../components/ChipGroup.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import { addCashBookEntry } from "../../../data/community/commands.js";
import { CASH_ENTRY_KINDS, hasOpeningBalance } from "../../../domain/community/cashBook.js";
import { cashEntrySchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useRecoverableCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useCashBook } from "../../../hooks/community/useCommunityRecords.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DayField from "../shared/DayField.js";

export default function CashEntryFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { today, currentPeriod } = useCommunity();
  const now = useNow();
  const { data: cashBook } = useCashBook();
  const form = useSchemaForm(cashEntrySchema, {
    kind: "expense",
    amountIdr: "",
    description: "",
    date: today,
    photo: null,
  });
  const date = useWatch({ control: form.control, name: "date" });
  const addEntry = useRecoverableCommunityMutation(addCashBookEntry, {
    describeInput: ({ description, amountIdr }) => ({ subject: description, amountIdr }),
    successMessage: t("community.cashEntry.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const acceptsOpening = Boolean(cashBook) && !hasOpeningBalance(cashBook);
  const kindOptions = CASH_ENTRY_KINDS.filter((kind) => kind !== "opening" || acceptsOpening).map(
    (kind) => ({ value: kind, label: t(`community.cashKinds.${kind}`) }),
  );

  return (
    <FormScreen
      title={t("community.cashEntry.add")}
      form={form}
      mutation={addEntry}
      submitLabel={t("community.cashEntry.save")}
    >
      <FormField form={form} name="kind" as={ChipGroup} layout="fill" options={kindOptions} />
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("community.cashEntry.amount")}
        hint={cashBook && t("community.home.cashBalance", { amountIdr: cashBook.balanceIdr })}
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
        maximumDate={now}
      />
      {!date.startsWith(currentPeriod) && (
        <Banner tone="warning" message={t("community.cashEntry.backdatedNotice")} />
      )}
      <FormField form={form} name="photo" as={PhotoField} label={t("community.cashEntry.photo")} />
    </FormScreen>
  );
}
