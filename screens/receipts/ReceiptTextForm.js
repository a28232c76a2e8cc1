import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import { saveReceiptSettings } from "../../data/receipts/receiptSettings.js";
import { receiptSettingsSchema } from "../../domain/receipts/settings.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import ReceiptPreview from "./ReceiptPreview.js";
import { useTestPage } from "./useTestPage.js";

function toFormValues({ header, footer }) {
  return { header, footer };
}

export default function ReceiptTextForm({ settings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(receiptSettingsSchema, toFormValues(settings));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(settings, form, toFormValues);
  const testPage = useTestPage(useWatch({ control: form.control }));
  const mutation = useMutation(saveReceiptSettings, {
    successMessage: t("receipts.text.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });

  return (
    <FormScreen
      title={t("receipts.text.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("receipts.text.save")}
      onSubmit={(values) => mutation.run({ ...values, expectedRecord })}
    >
      <FormField
        form={form}
        name="header"
        label={t("receipts.text.header")}
        hint={t("receipts.text.headerHint")}
        multiline
      />
      <FormField
        form={form}
        name="footer"
        label={t("receipts.text.footer")}
        hint={t("receipts.text.footerHint")}
        multiline
      />
      <ReceiptPreview receipt={testPage} />
    </FormScreen>
  );
}
