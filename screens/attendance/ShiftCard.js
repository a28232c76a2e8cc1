import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { getShiftDuration, getShiftStatus } from "../../domain/attendance/attendance.js";
import { formatDistance } from "../../domain/coordinates.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import ShiftCorrectionNote from "./ShiftCorrectionNote.js";

const STATUS_TONES = {
  closed: "primary",
  open: "success",
  incomplete: "warning",
  voided: "neutral",
};

function ClockEntry({ label, entry, branch }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(branch.timeZone);
  const distanceM = entry?.distanceM ?? null;

  return (
    <Column fill accessible>
      <Text variant="caption" tone={distanceM > branch.geofenceM ? "warning" : "secondary"}>
        {distanceM === null
          ? label
          : t("attendance.entryWithDistance", { label, distance: formatDistance(distanceM) })}
      </Text>
      <Text variant="section">{entry ? formatDate(entry.at, "time") : "–"}</Text>
    </Column>
  );
}

/** With `onCorrect(shift)`, a shift that is not voided has a button that calls it. */
export default function ShiftCard({ shift, showsStaffName = false, onCorrect }) {
  const { t } = useTranslation();
  const branch = useSession().getBranch(shift.branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const formatDuration = useDurationFormatter();
  const status = getShiftStatus(shift, useNow());
  const dateText = formatDate(shift.at, "weekdayDate");

  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {showsStaffName ? shift.staffName : dateText}
          </Text>
          <Text variant="caption" tone="secondary">
            {showsStaffName ? `${dateText} · ${branch.name}` : branch.name}
          </Text>
        </Column>
        <StatusBadge
          tone={STATUS_TONES[status]}
          label={
            status === "closed"
              ? formatDuration(getShiftDuration(shift))
              : t(`attendance.statuses.${status}`)
          }
        />
      </Row>
      <Divider />
      <Row>
        <ClockEntry label={t("attendance.in")} entry={shift} branch={branch} />
        <ClockEntry label={t("attendance.out")} entry={shift.clockOut} branch={branch} />
        {onCorrect && !shift.isVoided && (
          <TextButton
            label={t("attendance.correct")}
            accessibilityLabel={t("attendance.correctLabel", {
              name: shift.staffName,
              date: dateText,
            })}
            onPress={() => onCorrect(shift)}
          />
        )}
      </Row>
      {shift.corrections.map((correction) => (
        <ShiftCorrectionNote
          key={correction.id}
          correction={correction}
          timeZone={branch.timeZone}
        />
      ))}
    </Card>
  );
}
