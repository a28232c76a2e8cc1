import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import SelectField from "../../components/SelectField.js";
import { useSession } from "../../hooks/useSession.js";

/** Asks for `form`'s `branchId` only while an owner views all branches. */
export default function BranchField({ form }) {
  const { t } = useTranslation();
  const { branches, selectedBranchId } = useSession();
  if (selectedBranchId !== null) return null;

  const options = branches.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormField
      form={form}
      name="branchId"
      as={SelectField}
      label={t("common.branch")}
      options={options}
    />
  );
}
