import { useTranslation } from "react-i18next";
import TextField from "../../components/TextField.js";

export default function PersonNameField(fieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      icon="person-outline"
      label={t("account.name")}
      autoCapitalize="words"
      autoComplete="name"
      {...fieldProps}
    />
  );
}
