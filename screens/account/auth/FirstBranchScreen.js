import { useTranslation } from "react-i18next";
import FormScreen from "../../../components/FormScreen.js";
import { createBusiness } from "../../../data/account/business.js";
import { branchIdentitySchema } from "../../../domain/branches/branch.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import BranchIdentityFields from "../../branches/BranchIdentityFields.js";
import RegistrationProgress, { STEP_COUNTS } from "./RegistrationProgress.js";

export default function FirstBranchScreen({ route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(branchIdentitySchema, { name: "", codePrefix: "", timeZone: null });
  const mutation = useMutation(createBusiness, { successMessage: t("onboarding.businessCreated") });

  return (
    <FormScreen
      title={t("onboarding.businessTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("onboarding.createBusiness")}
      onSubmit={(branch) => mutation.run({ ...route.params.business, branch })}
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
