import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import FormField from "../../../components/FormField.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { newBusinessSchema } from "../../../domain/account/account.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import PersonNameField from "../PersonNameField.js";
import BusinessProfileFields from "../settings/BusinessProfileFields.js";
import RegistrationProgress, { STEP_COUNTS } from "./RegistrationProgress.js";

const stepSchema = newBusinessSchema.omit({ branch: true });

export default function CreateBusinessScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(stepSchema, { name: "", city: "", ownerName: "" });
  const { isDirty } = useFormState({ control: form.control });

  return (
    <ScreenContainer
      isForm
      title={t("onboarding.businessTitle")}
      hasUnsavedChanges={isDirty}
      footer={
        <Button
          label={t("onboarding.continueToBranch")}
          onPress={form.handleSubmit((business) =>
            navigation.navigate("FirstBranch", { business }),
          )}
        />
      }
    >
      <RegistrationProgress
        stepNumber={2}
        stepCount={STEP_COUNTS.CreateBusiness}
        title={t("onboarding.businessHeading")}
        message={t("onboarding.businessHint")}
      />
      <BusinessProfileFields form={form} />
      <FormField form={form} name="ownerName" as={PersonNameField} />
    </ScreenContainer>
  );
}
