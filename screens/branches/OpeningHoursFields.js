import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Chip from "../../components/Chip.js";
import Column from "../../components/Column.js";
import Field from "../../components/Field.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import Row from "../../components/Row.js";
import SwitchField from "../../components/SwitchField.js";
import TextField from "../../components/TextField.js";
import TileGrid from "../../components/TileGrid.js";
import { WEEKDAYS } from "../../domain/branches/openingHours.js";
import { spacing } from "../../theme/index.js";
import { toggleItem } from "../../utils/toggleItem.js";

const DEFAULT_HOURS = { opensAt: "08.00", closesAt: "21.00", closedWeekdays: [] };

function OpenDaysField({ label, error, value: closedWeekdays, onChange }) {
  const { t } = useTranslation();
  const closedDayNames = WEEKDAYS.filter((weekday) => closedWeekdays.includes(weekday))
    .map((weekday) => t(`branches.weekdays.${weekday}`))
    .join(", ");
  const hint = closedDayNames
    ? t("branches.closedOn", { dayNames: closedDayNames })
    : t("branches.openEveryDay");

  return (
    <Field label={label} hint={hint} error={error}>
      <TileGrid columnCount={4}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            fill
            label={t(`branches.weekdays.${weekday}`)}

            isSelected={!closedWeekdays.includes(weekday)}
            onPress={() => onChange(toggleItem(closedWeekdays, weekday))}
          />
        ))}
      </TileGrid>
    </Field>
  );
}

/** Edits `form`'s field "openingHours", which is null for a branch without them. */
export default function OpeningHoursFields({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "openingHours" });
  const hours = field.value;

  function getFieldProps(name) {
    const error = fieldState.error?.[name];
    return {
      value: hours[name],
      error: error && { code: error.message },
      onChange: (value) => field.onChange({ ...hours, [name]: value }),
    };
  }

  return (
    <ListCard>
      <SwitchField
        leading={<IconTile icon="time-outline" tone="aqua" />}
        label={t("branches.openingHours")}
        hint={t("branches.openingHoursHint")}
        value={hours !== null}
        onChange={(hasHours) => field.onChange(hasHours ? DEFAULT_HOURS : null)}
      />
      {hours && (
        <Column gap={spacing.md} style={styles.fields}>
          <Row align="flex-start" gap={spacing.md}>
            {["opensAt", "closesAt"].map((name) => (
              <TextField
                key={name}
                label={t(`branches.${name}`)}
                keyboardType="decimal-pad"
                selectTextOnFocus
                style={styles.half}
                {...getFieldProps(name)}
              />
            ))}
          </Row>
          <OpenDaysField label={t("branches.openDays")} {...getFieldProps("closedWeekdays")} />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: spacing.md },
  half: { flex: 1 },
});
