import { useState } from "react";
import { useTranslation } from "react-i18next";
import TextField from "./TextField.js";

/** With `isNew`, shows the length requirement and lets a password manager suggest a value. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      label={t("auth.password")}
      hint={isNew && t("auth.passwordHint")}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      action={{
        icon: isVisible ? "eye-off-outline" : "eye-outline",
        label: isVisible ? t("auth.hidePassword") : t("auth.showPassword"),
        onPress: () => setIsVisible(!isVisible),
      }}
      {...fieldProps}
    />
  );
}
