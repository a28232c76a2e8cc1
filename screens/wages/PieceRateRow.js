import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import ListRow from "../../components/ListRow.js";
import RupiahField from "../../components/RupiahField.js";
import Text from "../../components/Text.js";
import { savePieceRates } from "../../data/wages/commands.js";
import { UNIT_SYMBOLS } from "../../domain/quantity.js";
import { pieceRatesSchema } from "../../domain/wages/wageSchemas.js";
import { getItemUnit, listGroupItems } from "../../domain/wages/workItems.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import WorkItemIcon from "./WorkItemIcon.js";

function formatUnit(t, item) {
  return UNIT_SYMBOLS[getItemUnit(item)] ?? t("wages.rates.deliveryUnit");
}

function PieceRateSheet({ group, ratesIdr, onClose }) {
  const { t } = useTranslation();
  const items = listGroupItems(group);
  const toFormValues = (savedRatesIdr) => ({
    ratesIdr: Object.fromEntries(items.map((item) => [item, savedRatesIdr[item] || ""])),
  });
  const form = useSchemaForm(pieceRatesSchema, toFormValues(ratesIdr));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(ratesIdr, form, toFormValues);
  const mutation = useMutation(savePieceRates, {
    successMessage: t("wages.rates.saved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  return (
    <FormSheet
      title={t(`wages.tasks.${group}`)}
      form={form}
      mutation={mutation}
      submitLabel={t("common.save")}
      onSubmit={(values) => mutation.run({ ...values, expectedRecord })}
      onClose={onClose}
    >
      <Text tone="secondary">
        {group === "delivery" ? t("wages.rates.deliveryHint") : t("wages.rates.stageHint")}
      </Text>
      {items.map((item) => (
        <FormField
          key={item}
          form={form}
          name={`ratesIdr.${item}`}
          as={RupiahField}
          label={t("wages.rates.rateLabel", { unit: formatUnit(t, item) })}
        />
      ))}
    </FormSheet>
  );
}

export default function PieceRateRow({ group, ratesIdr }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const items = listGroupItems(group);
  const rateTexts = items
    .filter((item) => ratesIdr[item] > 0)
    .map((item) =>
      t("wages.rates.perUnit", { rateIdr: ratesIdr[item], unit: formatUnit(t, item) }),
    );

  return (
    <>
      <ListRow
        leading={<WorkItemIcon item={items[0]} />}
        title={t(`wages.tasks.${group}`)}
        subtitle={rateTexts.join(" · ") || t("wages.rates.none")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PieceRateSheet group={group} ratesIdr={ratesIdr} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
