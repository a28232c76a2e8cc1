import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import RadioList from "../../../components/RadioList.js";
import { reportListing } from "../../../data/marketplace/products.js";
import { listingReportSchema, REPORT_REASONS } from "../../../domain/marketplace/listingReport.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function ReportListingSheet({ productId, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(listingReportSchema, { productId, reason: null, note: "" });
  const mutation = useMutation(reportListing, {
    successMessage: t("listingReports.sent"),
    onSuccess: onClose,
  });
  const reasonOptions = REPORT_REASONS.map((value) => ({
    value,
    label: t(`listingReports.reasons.${value}`),
  }));

  return (
    <FormSheet
      title={t("listingReports.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("listingReports.send")}
      onClose={onClose}
    >
      <FormField form={form} name="reason" as={RadioList} options={reasonOptions} />
      <FormField
        form={form}
        name="note"
        label={t("common.note")}
        hint={t("listingReports.hint")}
        multiline
      />
    </FormSheet>
  );
}
