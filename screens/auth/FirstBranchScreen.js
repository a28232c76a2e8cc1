import { useTranslation } from "react-i18next";
import FormScreen from "../../components/FormScreen.js";
import { branchIdentitySchema } from "../../domain/branch.js";
import { useCreateBusiness } from "../../hooks/useBusiness.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import BranchIdentityFields from "../branches/BranchIdentityFields.js";
import RegistrationProgress, { STEP_COUNTS } from "./RegistrationProgress.js";

export default function FirstBranchScreen({ route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(branchIdentitySchema, { name: "", codePrefix: "", timeZone: null });
  const createBusiness = useCreateBusiness({ successMessage: t("onboarding.businessCreated") });

  return (
    <FormScreen
      title={t("onboarding.businessTitle")}
      form={form}
      mutation={createBusiness}
      submitLabel={t("onboarding.createBusiness")}
      onSubmit={(branch) => createBusiness.run({ ...route.params.business, branch })}
    >
      <RegistrationProgress
        stepNumber={3}
        stepCount={STEP_COUNTS.CreateBusiness}
        title={t("onboarding.firstBranch")}
        message={t("onboarding.firstBranchHint")}
      />
      <BranchIdentityFields form={form} />
    </FormScreen>
  );
}
