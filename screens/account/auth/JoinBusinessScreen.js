import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import { redeemInvite } from "../../../data/staff/staff.js";
import { inviteRedemptionSchema } from "../../../domain/staff/staff.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import PersonNameField from "../PersonNameField.js";
import RegistrationProgress, { STEP_COUNTS } from "./RegistrationProgress.js";

export default function JoinBusinessScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(inviteRedemptionSchema, { code: "", name: "" });
  const mutation = useMutation(redeemInvite, { successMessage: t("onboarding.joined") });

  return (
    <FormScreen
      title={t("onboarding.joinTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("onboarding.join")}
    >
      <RegistrationProgress
        stepNumber={2}
        stepCount={STEP_COUNTS.JoinBusiness}
        title={t("onboarding.joinHeading")}
        message={t("onboarding.joinHint")}
      />
      <FormField
        form={form}
        name="code"
        icon="ticket-outline"
        label={t("staff.inviteCode")}
        placeholder={t("onboarding.codePlaceholder")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField form={form} name="name" as={PersonNameField} />
    </FormScreen>
  );
}
