import { useTranslation } from "react-i18next";
import SelectField from "../../components/SelectField.js";
import { useSession } from "../../hooks/useSession.js";

export default function BranchSelectField(fieldProps) {
  const { t } = useTranslation();
  const options = useSession().branches.map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
  }));

  return (
    <SelectField
      icon="storefront-outline"
      label={t("common.branch")}
      options={options}
      {...fieldProps}
    />
  );
}
