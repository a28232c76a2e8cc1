import { useTranslation } from "react-i18next";
import { useDevice } from "../../hooks/useDevice.js";
import Button from "../Button.js";
import ErrorText from "../ErrorText.js";

/** Shows `error`, and the settings button when it is a denied location permission. */
export default function LocationError({ error }) {
  const { t } = useTranslation();
  const { linking } = useDevice();

  return (
    <>
      <ErrorText error={error} />
      {error?.code === "location/denied" && (
        <Button
          variant="outline"
          size="small"
          icon="settings-outline"
          label={t("common.openSettings")}
          onPress={linking.openSettings}
        />
      )}
    </>
  );
}
