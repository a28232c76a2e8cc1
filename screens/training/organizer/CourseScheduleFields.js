import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import DateTimeField from "../../../components/DateTimeField.js";
import FormField from "../../../components/FormField.js";
import Row from "../../../components/Row.js";
import TimeZoneField from "../../../components/TimeZoneField.js";
import { toZonedMoment, UTC_OFFSET_MINUTES } from "../../../domain/businessDate.js";

export default function CourseScheduleFields({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: "timeZone" });
  const timeZone = field.value;

  // Keeps the displayed date and time, which therefore name another instant.
  function changeTimeZone(nextTimeZone) {
    const startsAt = toZonedMoment(form.getValues("startsAt"), timeZone);
    form.setValue("startsAt", startsAt.utcOffset(UTC_OFFSET_MINUTES[nextTimeZone], true).toDate());
    field.onChange(nextTimeZone);
  }

  return (
    <>
      <Row align="flex-start">
        <FormField
          form={form}
          name="startsAt"
          as={DateTimeField}
          icon={null}
          timeZone={timeZone}
          label={t("organizer.date")}
          style={styles.datePicker}
        />
        <FormField
          form={form}
          name="startsAt"
          as={DateTimeField}
          icon={null}
          mode="time"
          timeZone={timeZone}
          label={t("organizer.time")}
          style={styles.timePicker}
        />
      </Row>
      <TimeZoneField value={timeZone} onChange={changeTimeZone} />
    </>
  );
}

const styles = StyleSheet.create({
  datePicker: { flex: 4 },
  timePicker: { flex: 3 },
});
