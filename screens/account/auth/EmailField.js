import { useTranslation } from "react-i18next";
import TextField from "../../../components/TextField.js";

export default function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      icon="mail-outline"
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
