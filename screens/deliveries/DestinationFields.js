import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import LocationField from "../../components/map/LocationField.js";

export default function DestinationFields({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        form={form}
        name="address"
        label={t("deliveries.address")}
        placeholder={t("deliveries.addressPlaceholder")}
        multiline
      />
      <FormField
        form={form}
        name="note"
        label={t("deliveries.note")}
        placeholder={t("deliveries.notePlaceholder")}
      />
      <FormField form={form} name="coordinates" as={LocationField} label={t("deliveries.pin")} />
    </>
  );
}
