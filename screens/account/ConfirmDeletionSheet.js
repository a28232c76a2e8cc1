import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import PasswordField from "../../components/PasswordField.js";
import { deleteAccount } from "../../data/account/auth.js";
import { createAccountDeletionSchema } from "../../domain/account/account.js";
import { DomainError } from "../../domain/DomainError.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

export default function ConfirmDeletionSheet({ businessName, onClose }) {
  const { t } = useTranslation();
  const expectedText = businessName ?? t("account.deletion.keyword");
  const form = useSchemaForm(createAccountDeletionSchema(expectedText), {
    password: "",
    confirmation: "",
  });
  const showErrorToast = useErrorToast();
  const mutation = useMutation(deleteAccount, {
    successMessage: t("account.deletion.done"),
    onError(error) {
      // Unlike a rejection, a failure can arrive after the loss of access has unmounted this sheet.
      if (!(error instanceof DomainError)) showErrorToast(error);
    },
  });

  function submitDeletion({ password, confirmation }) {
    mutation.run({ password, businessName: businessName ? confirmation : null });
  }

  return (
    <FormSheet
      title={t("account.deletion.confirmTitle")}
      form={form}
      mutation={mutation}
      submitLabel={
        businessName ? t("account.deletion.confirmBusiness") : t("account.deletion.confirm")
      }
      submitVariant="danger"
      hasUnsavedChanges={false}
      onSubmit={submitDeletion}
      onClose={onClose}
    >
      <Banner tone="danger" icon="warning-outline" title={t("account.deleteHint")} />
      <FormField form={form} name="password" as={PasswordField} />
      <FormField
        form={form}
        name="confirmation"
        label={t("account.deletion.typeToConfirm", { expectedText })}
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
