import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { FragranceField } from "../NewOrder/OrderDetailFields.js";

export default function EditDetailFields({ form, order }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("corrections.edit.details")} />
      <FormField
        form={form}
        name="pieceCount"
        label={t("orders.notes.pieceCount")}
        keyboardType="number-pad"
      />
      <FragranceField
        control={form.control}
        label={t("orders.notes.fragrance")}
        savedFragrance={order.fragrance}
      />
      <FormField
        form={form}
        name="note"
        label={t("common.note")}
        placeholder={t("orders.notes.notePlaceholder")}
        multiline
      />
    </>
  );
}
