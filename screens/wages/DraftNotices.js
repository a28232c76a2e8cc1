import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import TextButton from "../../components/TextButton.js";
import { getEnclosingPeriod } from "../../domain/businessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";

/** What an owner should check before paying `draft`. */
export default function DraftNotices({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const { formatRange } = useWageFormatters();
  const { staffId, missedClockOutDates: missedDates, skippedRange } = draft;
  const dateStyle = missedDates.length === 1 ? "weekdayDate" : "dayMonth";

  function openSkippedRange() {
    navigation.push("PayslipDraft", {
      staffId,
      month: getEnclosingPeriod(skippedRange.firstDate, "month"),
    });
  }

  return (
    <>
      {missedDates.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t("wages.draft.missedClockOuts", { count: missedDates.length })}
          message={missedDates.map((date) => formatPeriod(date, dateStyle)).join(", ")}
          action={
            <TextButton
              tone="warning"
              label={t("wages.draft.fix")}
              onPress={() =>
                navigation.navigate("AttendanceLog", { attendanceDate: missedDates[0] })
              }
            />
          }
        />
      )}
      {skippedRange && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          title={t("wages.draft.skippedRange", { range: formatRange(skippedRange) })}
          action={
            <TextButton
              tone="warning"
              label={t("wages.draft.openRange")}
              onPress={openSkippedRange}
            />
          }
        />
      )}
    </>
  );
}
