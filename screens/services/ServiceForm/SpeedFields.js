import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import FormField from "../../../components/FormField.js";
import Row from "../../../components/Row.js";
import RupiahField from "../../../components/RupiahField.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import TextField from "../../../components/TextField.js";
import { SERVICE_SPEEDS, splitTurnaround } from "../../../domain/services/service.js";
import { spacing } from "../../../theme/index.js";
import { createBlankSpeed } from "./formValues.js";

/** `value` is a number of hours, or text that ends in " days" or " hours". */
function TurnaroundField({ value, onChange, speedName, ...fieldProps }) {
  const { t } = useTranslation();
  const { count, unit } =
    typeof value === "number"
      ? splitTurnaround(value)
      : /^(?<count>.*) (?<unit>\w+)$/s.exec(value).groups;
  const otherUnit = unit === "days" ? "hours" : "days";

  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      suffix={t(`services.turnaroundUnits.${unit}`, { count: Number(count) || 0 })}
      action={{
        icon: "swap-vertical",
        label: t(`services.switchTurnaroundUnit.${otherUnit}`, { speed: speedName }),
        onPress: () => onChange(`${count} ${otherUnit}`),
      }}
      value={count}
      onChange={(text) => onChange(`${text} ${unit}`)}
      {...fieldProps}
    />
  );
}

function SpeedCard({ form, index, speedName, unitSymbol, onRemove }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="section">{speedName}</Text>
        {onRemove && (
          <TextButton
            tone="danger"
            label={t("common.delete")}
            accessibilityLabel={t("services.removeNamed", { name: speedName })}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Row>
      <Row align="flex-start">
        <FormField
          form={form}
          name={`speeds.${index}.priceIdr`}
          as={RupiahField}
          label={t("services.price", { unit: unitSymbol })}
          aria-label={t("services.speedPrice", { speed: speedName })}
          style={styles.half}
        />
        <FormField
          form={form}
          name={`speeds.${index}.turnaroundHours`}
          as={TurnaroundField}
          speedName={speedName}
          label={t("services.turnaround")}
          aria-label={t("services.speedTurnaround", { speed: speedName })}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

/** `speedArray` is the useFieldArray of `form`'s field "speeds". */
export default function SpeedFields({ form, speedArray: { fields, insert, remove }, unitSymbol }) {
  const { t } = useTranslation();
  const speeds = fields.map(({ speed }) => speed);
  const missingSpeeds = SERVICE_SPEEDS.filter((speed) => !speeds.includes(speed));

  function addSpeed(newSpeed) {
    const newSpeeds = SERVICE_SPEEDS.filter(
      (speed) => speed === newSpeed || speeds.includes(speed),
    );
    const index = newSpeeds.indexOf(newSpeed);
    insert(index, createBlankSpeed(newSpeed), { focusName: `speeds.${index}.priceIdr` });
  }

  return (
    <>
      {fields.map(({ id, speed }, index) => (
        <SpeedCard
          key={id}
          form={form}
          index={index}
          speedName={t(`services.speeds.${speed}`)}
          unitSymbol={unitSymbol}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      {missingSpeeds.length > 0 && (
        <Row wrap>
          {missingSpeeds.map((speed) => (
            <Button
              key={speed}
              fill
              variant="tonal"
              size="small"
              icon="add"
              label={t("services.addSpeed", { speed: t(`services.speeds.${speed}`) })}
              onPress={() => addSpeed(speed)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -spacing.md },
  half: { flex: 1 },
});
