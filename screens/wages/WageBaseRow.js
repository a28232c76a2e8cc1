import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import Avatar from "../../components/Avatar.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import ListRow from "../../components/ListRow.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { saveWageBase } from "../../data/wages/commands.js";
import { EMPTY_WAGE_ACCOUNT } from "../../domain/wages/wageAccount.js";
import { BASE_KINDS, wageBaseSchema } from "../../domain/wages/wageSchemas.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useWageAccount } from "../../hooks/wages/useWages.js";

function toFormValues({ kind, amountIdr }) {
  return { kind, amountIdr: amountIdr || "" };
}

function WageBaseSheet({ staff, base, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(wageBaseSchema, toFormValues(base));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(base, form, toFormValues);
  const kind = useWatch({ control: form.control, name: "kind" });
  const mutation = useMutation(saveWageBase, {
    successMessage: t("wages.rates.saved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });
  const kindOptions = BASE_KINDS.map((value) => ({
    value,
    label: t(`wages.rates.baseKinds.${value}`),
  }));

  return (
    <FormSheet
      title={staff.name}
      form={form}
      mutation={mutation}
      submitLabel={t("common.save")}
      onSubmit={(values) => mutation.run({ ...values, staffId: staff.id, expectedRecord })}
      onClose={onClose}
    >
      <FormField form={form} name="kind" as={SegmentedControl} options={kindOptions} />
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("wages.rates.bases")}
        hint={t(`wages.rates.baseHints.${kind}`)}
      />
    </FormSheet>
  );
}

export default function WageBaseRow({ staff }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: account, isLoading, error, retry } = useWageAccount(staff.id);
  const [isEditing, setIsEditing] = useState(false);
  const { base } = { ...EMPTY_WAGE_ACCOUNT, ...account };

  function describeBase() {
    if (error) return getErrorMessage(error);
    if (isLoading) return t("states.loading");
    return base.amountIdr > 0
      ? t(`wages.rates.baseAmounts.${base.kind}`, base)
      : t("wages.rates.noBase");
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={staff.name} />}
        title={staff.name}
        subtitle={`${t(`roles.${staff.role}`)} · ${describeBase()}`}
        onPress={error ? retry : () => setIsEditing(true)}
      />
      {isEditing && account !== undefined && (
        <WageBaseSheet staff={staff} base={base} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
