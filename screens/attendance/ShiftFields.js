import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import DateTimeField from "../../components/DateTimeField.js";
import FormField from "../../components/FormField.js";
import ReasonField from "../../components/ReasonField.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { getShiftDuration, isFromEarlierDate } from "../../domain/attendance/attendance.js";
import { resolveClockOutTime } from "../../domain/attendance/shiftCorrection.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useNow } from "../../hooks/useNow.js";

/** The date, times and reason of a form with `shiftFormSchema`. */
export default function ShiftFields({ form, timeZone }) {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const now = useNow();
  const [at, clockOutTime] = useWatch({ control: form.control, name: ["at", "clockOutTime"] });
  const timeProps = { form, as: DateTimeField, mode: "time", timeZone, style: styles.timeField };

  function describeDuration() {
    const clockOutAt = resolveClockOutTime(at, clockOutTime);
    const duration = formatDuration(getShiftDuration({ at, clockOut: { at: clockOutAt } }));
    return isFromEarlierDate({ at }, clockOutAt, timeZone)
      ? t("attendance.overnightDuration", { duration })
      : duration;
  }

  return (
    <>
      <FormField
        form={form}
        name="at"
        as={DateTimeField}
        timeZone={timeZone}
        maximumDate={now}
        label={t("attendance.columns.date")}
      />
      <Column>
        <Row align="flex-start">
          <FormField {...timeProps} name="at" label={t("attendance.inTime")} />
          <FormField {...timeProps} name="clockOutTime" label={t("attendance.outTime")} />
        </Row>
        {clockOutTime && (
          <Row>
            <Column fill>
              <Text variant="label">{describeDuration()}</Text>
            </Column>
            <TextButton
              label={t("attendance.clearOutTime")}
              onPress={() => form.setValue("clockOutTime", null, { shouldDirty: true })}
            />
          </Row>
        )}
      </Column>
      <FormField
        form={form}
        name="reason"
        as={ReasonField}
        suggestions={[t("attendance.reasons.forgotten"), t("attendance.reasons.noPhone")]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  timeField: { flex: 1 },
});
