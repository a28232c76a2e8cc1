import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import LocationError from "../../components/map/LocationError.js";
import { shouldOfferClockIn } from "../../domain/attendance/attendance.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { useLastOwnShift, useRecordAttendance } from "../../hooks/attendance/useAttendance.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

/** A sheet that offers to clock in. Renders nothing for staff who cannot, or who have today. */
export default function ClockInOffer({ onClose }) {
  const { t } = useTranslation();
  const { staff, activeBranch } = useSession();
  const now = useNow();
  const lastShift = useLastOwnShift().data;
  const record = useRecordAttendance(lastShift, {
    successMessage: t("attendance.recorded.in"),
    onSuccess: onClose,
  });

  if (lastShift === undefined || !getCoordinates(activeBranch)) return null;
  if (!shouldOfferClockIn(lastShift, now, activeBranch.timeZone)) return null;

  return (
    <ConfirmSheet
      title={t("attendance.offerTitle", { name: staff.name })}
      message={t("attendance.offerMessage", { branch: activeBranch.name })}
      confirmLabel={t("attendance.clock.in")}
      cancelLabel={t("attendance.declineOffer")}
      mutation={{ ...record, error: null }}
      onConfirm={() => record.run({ kind: "in", branchId: activeBranch.id })}
      onClose={onClose}
    >
      <LocationError error={record.error} />
    </ConfirmSheet>
  );
}
