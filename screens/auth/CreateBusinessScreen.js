import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import { newBusinessSchema } from "../../domain/account.js";
import { useCreateBusiness } from "../../hooks/useBusiness.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import PersonNameField from "../account/PersonNameField.js";
import BranchIdentityCard from "../branches/BranchIdentityCard.js";
import BusinessProfileFields from "../settings/BusinessProfileFields.js";
import RegistrationProgress from "./RegistrationProgress.js";

const BLANK_BUSINESS = {
  name: "",
  city: "",
  ownerName: "",
  branch: { name: "", codePrefix: "", timeZone: null },
};

export default function CreateBusinessScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(newBusinessSchema, BLANK_BUSINESS);
  const createBusiness = useCreateBusiness({ successMessage: t("onboarding.businessCreated") });

  return (
    <FormScreen
      title={t("onboarding.businessTitle")}
      form={form}
      mutation={createBusiness}
      submitLabel={t("onboarding.createBusiness")}
    >
      <RegistrationProgress
        stepNumber={2}
        title={t("onboarding.businessHeading")}
        message={t("onboarding.businessHint")}
      />
      <BusinessProfileFields form={form} />
      <FormField form={form} name="ownerName" as={PersonNameField} />
      <BranchIdentityCard form={form} namePrefix="branch." title={t("onboarding.firstBranch")} />
    </FormScreen>
  );
}
