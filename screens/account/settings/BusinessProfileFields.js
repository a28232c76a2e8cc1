import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";

export default function BusinessProfileFields({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        form={form}
        name="name"
        icon="storefront-outline"
        label={t("settings.businessName")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="city"
        icon="location-outline"
        label={t("settings.city")}
        autoCapitalize="words"
      />
    </>
  );
}
