import { useTranslation } from "react-i18next";
import { useDevice } from "../../hooks/useDevice.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { spacing } from "../../theme/index.js";
import Banner from "../Banner.js";
import Button from "../Button.js";
import Column from "../Column.js";

// An approximate-location permission causes poor accuracy, and is changed in the same settings.
const PERMISSION_ERROR_CODES = ["location/denied", "attendance/inaccurate"];

/** Shows `error`, with the settings button when the location permission may be its cause. */
export default function LocationError({ error }) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Column role="alert" aria-live="polite" gap={spacing.sm}>
      <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />
      {PERMISSION_ERROR_CODES.includes(error.code) && (
        <Button
          variant="outline"
          size="small"
          icon="settings-outline"
          label={t("common.openSettings")}
          onPress={linking.openSettings}
        />
      )}
    </Column>
  );
}
