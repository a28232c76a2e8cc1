import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Field from "../../components/Field.js";
import Illustration from "../../components/Illustration.js";
import Row from "../../components/Row.js";
import SelectableTile from "../../components/SelectableTile.js";
import Text from "../../components/Text.js";
import { MACHINE_KINDS } from "../../domain/equipment/machine.js";
import { MACHINE_ILLUSTRATIONS } from "./equipmentDisplay.js";

export default function MachineKindField({ value, onChange, error }) {
  const { t } = useTranslation();

  return (
    <Field label={t("machines.kind")} error={error}>
      <Row wrap align="stretch">
        {MACHINE_KINDS.map((kind) => (
          <SelectableTile
            key={kind}
            label={t(`machines.kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
            style={styles.tile}
          >
            <Row>
              <Illustration name={MACHINE_ILLUSTRATIONS[kind]} size={36} />
              <Column fill>
                <Text variant="label">{t(`machines.kinds.${kind}`)}</Text>
              </Column>
            </Row>
          </SelectableTile>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Two to a row.
  tile: { minWidth: "40%" },
});
