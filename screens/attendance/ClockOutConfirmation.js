import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import DetailRow from "../../components/DetailRow.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

export const CONFIRMABLE_CODES = ["attendance/short-shift", "attendance/long-shift"];

/**
 * Asks about the clock-out of `shift` that the server rejected with `error`, whose code is in
 * CONFIRMABLE_CODES. The primary button leaves the hours uncounted. `onClockIn` may be null.
 */
export default function ClockOutConfirmation({ shift, error, onClockOut, onClockIn, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(shift.branchId).timeZone);
  const duration = useDurationFormatter()(error.details.durationMs);
  const isLong = error.code === "attendance/long-shift";

  return (
    <Sheet
      title={isLong ? t("attendance.longShiftTitle") : t("attendance.shortShiftTitle")}
      onClose={onClose}
      footer={
        <>
          {isLong && onClockIn ? (
            <Button label={t("attendance.forgotClockOut")} onPress={onClockIn} />
          ) : (
            <Button
              label={isLong ? t("attendance.skipClockOut") : t("attendance.keepWorking")}
              onPress={onClose}
            />
          )}
          <Button
            variant="tonal"
            label={t("attendance.confirmClockOut", { duration })}
            onPress={onClockOut}
          />
        </>
      }
    >
      <Text tone="secondary">{t(`errors.${error.code}`)}</Text>
      <DetailRow label={t("attendance.in")} value={formatDate(shift.at, "dayMonthTime")} />
    </Sheet>
  );
}
