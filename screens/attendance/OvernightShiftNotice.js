import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";

/** Offers a clock-in over yesterday's open shift. It asks first, because that shift's hours are lost. */
export default function OvernightShiftNotice({ disabled, onClockIn }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClockIn() {
    setIsConfirming(false);
    onClockIn();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="moon-outline"
        title={t("attendance.overnightTitle")}
        message={t("attendance.overnightHint")}
      />
      <Button
        variant="outline"
        size="small"
        icon="finger-print"
        label={t("attendance.startNewShift")}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("attendance.newShiftTitle")}
          message={t("attendance.newShiftMessage")}
          confirmLabel={t("attendance.confirmNewShift")}
          onConfirm={confirmClockIn}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
