import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import PasswordField from "../../../components/PasswordField.js";
import { registerUser } from "../../../data/account/auth.js";
import { registrationSchema } from "../../../domain/account/account.js";
import { setNextOnboardingRoute } from "../../../hooks/account/useOnboardingStore.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import EmailField from "./EmailField.js";
import PromptLink from "./PromptLink.js";
import RegistrationProgress, { STEP_COUNTS } from "./RegistrationProgress.js";

export default function RegisterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { nextRouteName } = route.params;
  const form = useSchemaForm(registrationSchema, { email: "", password: "" });
  const mutation = useMutation(registerUser, { onError: () => setNextOnboardingRoute(null) });

  function createAccount(credentials) {
    setNextOnboardingRoute(nextRouteName);
    mutation.run(credentials);
  }

  return (
    <FormScreen
      title={t("auth.registerTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("auth.createAccount")}
      onSubmit={createAccount}
    >
      <RegistrationProgress
        stepNumber={1}
        stepCount={STEP_COUNTS[nextRouteName]}
        title={t("auth.registerHeading")}
        message={t(`auth.registerHints.${nextRouteName}`)}
      />
      <FormField
        form={form}
        name="email"
        as={EmailField}
        hint={t("auth.emailHint")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField form={form} name="password" as={PasswordField} isNew />
      <PromptLink
        prompt={t("auth.hasAccountPrompt")}
        label={t("auth.signIn")}
        onPress={navigation.goBack}
      />
    </FormScreen>
  );
}
