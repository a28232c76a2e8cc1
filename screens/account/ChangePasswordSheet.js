import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import PasswordField from "../../components/PasswordField.js";
import { changePassword } from "../../data/account/auth.js";
import { passwordChangeSchema } from "../../domain/account/account.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

export default function ChangePasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { password: "", newPassword: "" });
  const mutation = useMutation(changePassword, {
    successMessage: t("account.passwordChanged"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("account.changePassword")}
      form={form}
      mutation={mutation}
      submitLabel={t("account.savePassword")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        label={t("account.currentPassword")}
      />
      <FormField
        form={form}
        name="newPassword"
        as={PasswordField}
        label={t("account.newPassword")}
        isNew
      />
    </FormSheet>
  );
}
