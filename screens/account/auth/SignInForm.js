import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import ErrorText from "../../../components/ErrorText.js";
import FormField from "../../../components/FormField.js";
import PasswordField from "../../../components/PasswordField.js";
import SaveButton from "../../../components/SaveButton.js";
import TextButton from "../../../components/TextButton.js";
import { endRevokedSignIns, signInUser } from "../../../data/account/auth.js";
import { signInSchema } from "../../../domain/account/account.js";
import { useClient } from "../../../hooks/useClient.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { spacing } from "../../../theme/index.js";
import EmailField from "./EmailField.js";
import PasswordResetSheet from "./PasswordResetSheet.js";

function isCredentialError(error) {
  return error?.code === "account/wrong-credentials";
}

export default function SignInForm() {
  const { t } = useTranslation();
  const client = useClient();
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const form = useSchemaForm(signInSchema, { email: "", password: "" });
  const mutation = useMutation(signInUser, {
    onSuccess() {
      // A failure does not concern this sign-in, and revoked ID tokens expire within an hour.
      endRevokedSignIns(client).catch((error) =>
        console.warn(`endRevokedSignIns failed with code ${error.code}`),
      );
    },
    onError(error) {
      if (isCredentialError(error)) form.setError("password", { message: error.code });
    },
  });
  const submitForm = form.handleSubmit(mutation.run);

  return (
    <Card style={styles.card}>
      <FormField
        form={form}
        name="email"
        as={EmailField}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {!isCredentialError(mutation.error) && <ErrorText error={mutation.error} />}
      <Column gap={spacing.xs}>
        <SaveButton mutation={mutation} label={t("auth.signIn")} onPress={submitForm} />
        <TextButton label={t("auth.forgotPassword")} onPress={() => setIsResettingPassword(true)} />
      </Column>
      {isResettingPassword && (
        <PasswordResetSheet
          initialEmail={form.getValues("email")}
          onClose={() => setIsResettingPassword(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.xs },
});
