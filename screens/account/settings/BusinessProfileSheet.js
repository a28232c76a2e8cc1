import { useTranslation } from "react-i18next";
import FormSheet from "../../../components/FormSheet.js";
import { saveBusinessProfile } from "../../../data/account/business.js";
import { businessProfileSchema } from "../../../domain/account/account.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import BusinessProfileFields from "./BusinessProfileFields.js";

function toFormValues({ name, city }) {
  return { name, city };
}

export default function BusinessProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const form = useSchemaForm(businessProfileSchema, toFormValues(business));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(business, form, toFormValues);
  const mutation = useMutation(saveBusinessProfile, {
    successMessage: t("settings.profileSaved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  return (
    <FormSheet
      title={t("settings.editProfile")}
      form={form}
      mutation={mutation}
      submitLabel={t("settings.saveProfile")}
      onSubmit={(profile) => mutation.run({ ...profile, expectedRecord })}
      onClose={onClose}
    >
      <BusinessProfileFields form={form} />
    </FormSheet>
  );
}
