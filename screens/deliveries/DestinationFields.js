import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import LocationField from "../../components/map/LocationField.js";
import TextButton from "../../components/TextButton.js";

/**
 * `children` follow the address. Editing the address clears the map point that the form opened with,
 * until the user confirms that it still applies.
 */
export default function DestinationFields({ form, children }) {
  const { t } = useTranslation();
  const { field: addressField } = useController({ control: form.control, name: "address" });
  const { field: pointField } = useController({ control: form.control, name: "coordinates" });
  const [initialPoint, setInitialPoint] = useState(pointField.value);

  function changeAddress(address) {
    addressField.onChange(address);
    if (initialPoint) pointField.onChange(null);
  }

  function choosePoint(point) {
    setInitialPoint(null);
    pointField.onChange(point);
  }

  return (
    <>
      <FormField
        form={form}
        name="address"
        label={t("deliveries.address")}
        placeholder={t("deliveries.addressPlaceholder")}
        multiline
        onChange={changeAddress}
      />
      {initialPoint && !pointField.value && (
        <Banner
          tone="warning"
          icon="location-outline"
          message={t("deliveries.pinCleared")}
          action={
            <TextButton label={t("deliveries.keepPin")} onPress={() => choosePoint(initialPoint)} />
          }
        />
      )}
      {children}
      <FormField
        form={form}
        name="note"
        label={t("deliveries.note")}
        placeholder={t("deliveries.notePlaceholder")}
      />
      <LocationField label={t("deliveries.pin")} value={pointField.value} onChange={choosePoint} />
    </>
  );
}
