import { useTranslation } from "react-i18next";
import FormSheet from "../../../components/FormSheet.js";
import { saveBusinessProfile } from "../../../data/account/business.js";
import { businessProfileSchema } from "../../../domain/account/account.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import BusinessProfileFields from "./BusinessProfileFields.js";

export default function BusinessProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const { name, city } = useSession().business;
  const form = useSchemaForm(businessProfileSchema, { name, city });
  const mutation = useMutation(saveBusinessProfile, {
    successMessage: t("settings.profileSaved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("settings.editProfile")}
      form={form}
      mutation={mutation}
      submitLabel={t("settings.saveProfile")}
      onClose={onClose}
    >
      <BusinessProfileFields form={form} />
    </FormSheet>
  );
}
