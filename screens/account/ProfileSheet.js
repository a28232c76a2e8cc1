import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { updateProfile } from "../../data/staff/staff.js";
import { profileSchema } from "../../domain/account/account.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import PersonNameField from "./PersonNameField.js";

export default function ProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(profileSchema, { name: useSession().staff.name });
  const mutation = useMutation(updateProfile, {
    successMessage: t("account.nameSaved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("account.changeName")}
      form={form}
      mutation={mutation}
      submitLabel={t("account.saveName")}
      onClose={onClose}
    >
      <FormField form={form} name="name" as={PersonNameField} hint={t("account.nameHint")} />
    </FormSheet>
  );
}
