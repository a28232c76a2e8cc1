import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import Text from "../../components/Text.js";
import { summarizeShifts } from "../../domain/attendance/attendance.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useSession } from "../../hooks/useSession.js";

export default function StaffHoursSection({ shifts, now, showsDayCount, onExport }) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const getTimeZone = (branchId) => getBranch(branchId).timeZone;
  const formatDuration = useDurationFormatter();

  function describeTotal({ dayCount, incompleteCount }) {
    const dayText = showsDayCount && t("attendance.dayCount", { count: dayCount });
    if (incompleteCount === 0) return dayText;
    return (
      <>
        {dayText && `${dayText}\n`}
        <Text variant="captionStrong" tone="warning">
          {t("attendance.incompleteCount", { count: incompleteCount })}
        </Text>
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t("attendance.hoursTitle")}
        action={{ label: t("attendance.export"), onPress: onExport }}
      />
      <ListCard>
        {summarizeShifts(shifts, { now, getTimeZone }).map((total) => (
          <ListRow
            key={total.staffId}
            leading={<Avatar name={total.staffName} />}
            title={total.staffName}
            subtitle={describeTotal(total)}
            value={total.durationMs > 0 ? formatDuration(total.durationMs) : "–"}
          />
        ))}
      </ListCard>
    </>
  );
}
