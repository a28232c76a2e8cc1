import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { sendPasswordReset } from "../../../data/account/auth.js";
import { passwordResetSchema } from "../../../domain/account/account.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import EmailField from "./EmailField.js";

export default function PasswordResetSheet({ initialEmail, onClose }) {
  const { t, i18n } = useTranslation();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useSchemaForm(passwordResetSchema, { email: initialEmail });
  const mutation = useMutation(sendPasswordReset, {
    onSuccess: (_, { email }) => setRecipientEmail(email),
  });

  if (recipientEmail) {
    return (
      <Sheet
        title={t("auth.resetTitle")}
        onClose={onClose}
        footer={<Button label={t("auth.backToSignIn")} onPress={onClose} />}
      >
        <EmptyState
          icon="mail-unread-outline"
          tone="success"
          title={t("auth.resetSentTitle")}
          hint={t("auth.resetSentHint", { email: recipientEmail })}
        />
      </Sheet>
    );
  }

  return (
    <FormSheet
      title={t("auth.resetTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("auth.sendResetLink")}
      onSubmit={({ email }) => mutation.run({ email, language: i18n.language })}
      onClose={onClose}
    >
      <Text tone="secondary">{t("auth.resetHint")}</Text>
      <FormField form={form} name="email" as={EmailField} />
    </FormSheet>
  );
}
