import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import Button from "../components/Button.js";
import Sheet from "../components/Sheet.js";
import { useStableCallback } from "../hooks/useStableCallback.js";
import { colors } from "../theme/index.js";

const IANA_TIME_ZONES = { WIB: "Asia/Jakarta", WITA: "Asia/Makassar", WIT: "Asia/Jayapura" };

/** The system picker, open while mounted. `mode` is "date" or "time"; `value` is a Date. */
export default function DateTimePicker({ title, value, timeZone, onConfirm, onClose, ...props }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = { ...props, value: selectedDate, timeZoneName: IANA_TIME_ZONES[timeZone] };
  // Android resets the open dialog to `value` whenever a callback's identity changes.
  const confirmDialog = useStableCallback((event, date) => onConfirm(date));
  const dismissDialog = useStableCallback(onClose);

  if (Platform.OS === "android") {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        is24Hour
        onValueChange={confirmDialog}
        onDismiss={dismissDialog}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.select")} onPress={() => onConfirm(selectedDate)} />}
    >
      <NativeDateTimePicker
        {...pickerProps}
        display={props.mode === "date" ? "inline" : "spinner"}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
