import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { profileSchema } from "../../domain/account.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import { useUpdateProfile } from "../../hooks/useStaff.js";
import PersonNameField from "./PersonNameField.js";

export default function ProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(profileSchema, { name: useSession().staff.name });
  const updateProfile = useUpdateProfile({
    successMessage: t("account.nameSaved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("account.changeName")}
      form={form}
      mutation={updateProfile}
      submitLabel={t("account.saveName")}
      onClose={onClose}
    >
      <FormField form={form} name="name" as={PersonNameField} hint={t("account.nameHint")} />
    </FormSheet>
  );
}
