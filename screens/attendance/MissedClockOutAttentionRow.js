import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { useMissedClockOuts } from "../../hooks/attendance/useAttendance.js";
import { useSession } from "../../hooks/useSession.js";

/** Opens the log on the day of the newest missed clock-out. */
export default function MissedClockOutAttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getBranch } = useSession();
  const shifts = useMissedClockOuts().data;
  if (!shifts?.length) return null;

  const [{ at, branchId }] = shifts;
  const attendanceDate = getBusinessDate(at, getBranch(branchId).timeZone);

  return (
    <ListRow
      leading={<IconTile icon="time-outline" tone="warning" />}
      title={t("attendance.missedTitle")}
      subtitle={[...new Set(shifts.map(({ staffName }) => staffName))].join(", ")}
      onPress={() => navigation.navigate("AttendanceLog", { attendanceDate })}
    />
  );
}
