import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import PasswordField from "../../../components/PasswordField.js";
import { correctEmail } from "../../../data/account/auth.js";
import { emailCorrectionSchema } from "../../../domain/account/emailVerification.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import EmailField from "../auth/EmailField.js";

export default function CorrectEmailSheet({ email, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(emailCorrectionSchema, { email, password: "" });
  const mutation = useMutation(correctEmail, {
    successMessage: t("verification.corrected"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("verification.correctTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("verification.saveEmail")}
      onClose={onClose}
    >
      <FormField form={form} name="email" as={EmailField} hint={t("verification.correctHint")} />
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        label={t("verification.password")}
      />
    </FormSheet>
  );
}
