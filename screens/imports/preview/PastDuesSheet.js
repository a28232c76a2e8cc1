import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import { pastDuesSchema } from "../../../domain/imports/importSchemas.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function PastDuesSheet({ pastDuesIdr, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pastDuesSchema, { pastDuesIdr });

  return (
    <FormSheet
      title={t("imports.assumptions.pastDues")}
      form={form}
      submitLabel={t("imports.apply")}
      {...sheetProps}
    >
      <FormField
        form={form}
        name="pastDuesIdr"
        as={AmountInput}
        label={t("imports.assumptions.monthlyAmount")}
      />
    </FormSheet>
  );
}
