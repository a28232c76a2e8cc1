import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import LocationError from "../../components/map/LocationError.js";
import Text from "../../components/Text.js";
import { canClockIn, canClockOut, getShiftStatus } from "../../domain/attendance/attendance.js";
import { formatDistance, getCoordinates } from "../../domain/coordinates.js";
import { useRecordAttendance } from "../../hooks/attendance/useAttendance.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import ClockButton from "./ClockButton.js";
import ClockOutConfirmation, { CONFIRMABLE_CODES } from "./ClockOutConfirmation.js";
import MissingCoordinatesNotice from "./MissingCoordinatesNotice.js";
import OvernightShiftNotice from "./OvernightShiftNotice.js";

/** Returns the hero's `{ title, caption }` for `openShift`, which is null before clock-in. */
function useClockText(openShift, now) {
  const { t } = useTranslation();
  const { activeBranch, getBranch } = useSession();
  const branch = openShift ? getBranch(openShift.branchId) : activeBranch;
  const { formatDate } = useFormatters(branch.timeZone);
  const formatDuration = useDurationFormatter();

  if (!openShift) {
    return {
      title: t("attendance.notClockedIn"),
      caption: getCoordinates(branch)
        ? t("attendance.geofenceHint", {
            distance: formatDistance(branch.geofenceM),
            branch: branch.name,
          })
        : `${branch.name} · ${t("branches.noLocation")}`,
    };
  }
  return {
    title: t("attendance.working", { duration: formatDuration(now - openShift.at) }),
    caption: t("attendance.clockedInAt", {
      time: formatDate(openShift.at, "time"),
      branch: branch.name,
    }),
  };
}

export default function ClockCard({ lastShift }) {
  const { t } = useTranslation();
  const { activeBranch } = useSession();
  const { formatDate } = useFormatters();
  const now = useNow();
  const isWorking = canClockOut(lastShift, now);
  const kind = isWorking ? "out" : "in";
  const lacksCoordinates = !isWorking && !getCoordinates(activeBranch);
  const { title, caption } = useClockText(isWorking ? lastShift : null, now);
  const record = useRecordAttendance(lastShift, {
    onSuccess: (result, input) => showToast(t(`attendance.recorded.${input.kind}`)),
  });
  const needsConfirmation = CONFIRMABLE_CODES.includes(record.error?.code);
  const canStartNewShift = isWorking && canClockIn(lastShift, now, activeBranch.timeZone);
  const clockIn = () => record.run({ kind: "in", branchId: activeBranch.id });

  return (
    <>
      <HeroCard>
        <Column align="center">
          <Text variant="caption" tone="inverse">
            {formatDate(now, "weekdayDate")}
          </Text>
          <Text variant="title" tone="inverse" align="center">
            {title}
          </Text>
        </Column>
        <ClockButton
          label={t(`attendance.clock.${kind}`)}
          icon={isWorking ? "log-out-outline" : "finger-print"}
          isLoading={record.isPending}
          disabled={record.isDisabled || lacksCoordinates}
          onPress={() => record.run({ kind, branchId: activeBranch.id })}
        />
        <Text variant="caption" tone="inverse" align="center">
          {record.isPending ? t("attendance.locating") : caption}
        </Text>
      </HeroCard>
      {needsConfirmation ? (
        <ClockOutConfirmation
          shift={lastShift}
          error={record.error}
          onClockOut={() =>
            record.run({ kind: "out", branchId: activeBranch.id, isConfirmed: true })
          }
          onClockIn={canStartNewShift ? clockIn : null}
          onClose={record.reset}
        />
      ) : (
        <LocationError error={record.error} />
      )}
      {lacksCoordinates && <MissingCoordinatesNotice branch={activeBranch} />}
      {lastShift && getShiftStatus(lastShift, now) === "incomplete" && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t("attendance.incompleteNotice", { date: formatDate(lastShift.at, "dayMonth") })}
        />
      )}
      {canStartNewShift && (
        <OvernightShiftNotice
          disabled={record.isDisabled || record.isPending}
          onClockIn={clockIn}
        />
      )}
    </>
  );
}
