import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import ErrorText from "../../components/ErrorText.js";
import FormField from "../../components/FormField.js";
import Logo from "../../components/Logo.js";
import SaveButton from "../../components/SaveButton.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { signInSchema } from "../../domain/account.js";
import { useSignIn } from "../../hooks/useAuth.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

export default function SignInScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { email: "", password: "" });
  const signIn = useSignIn();

  return (
    <ScreenContainer isForm>
      <Logo />
      <Card>
        <FormField form={form} name="email" label={t("auth.email")} keyboardType="email-address" />
        <FormField form={form} name="password" label={t("auth.password")} secureTextEntry />
        <ErrorText error={signIn.error} />
        <SaveButton
          mutation={signIn}
          label={t("auth.signIn")}
          onPress={form.handleSubmit(signIn.run)}
        />
      </Card>
    </ScreenContainer>
  );
}
