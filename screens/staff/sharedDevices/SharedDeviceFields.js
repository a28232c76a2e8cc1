import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import SelectField from "../../../components/SelectField.js";
import { MINUTE_MS } from "../../../domain/duration.js";
import { IDLE_MINUTE_OPTIONS } from "../../../domain/staff/sharedDevice.js";
import { useDurationFormatter } from "../../../hooks/useDurationFormatter.js";

export default function SharedDeviceFields({ form }) {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const idleOptions = IDLE_MINUTE_OPTIONS.map((value) => ({
    value,
    label: formatDuration(value * MINUTE_MS),
  }));

  return (
    <>
      <FormField
        form={form}
        name="name"
        icon="phone-portrait-outline"
        label={t("sharedDevices.name")}
      />
      <FormField
        form={form}
        name="idleMinutes"
        as={SelectField}
        icon="lock-closed-outline"
        label={t("sharedDevices.idleTime")}
        hint={t("sharedDevices.idleTimeHint")}
        options={idleOptions}
      />
    </>
  );
}
