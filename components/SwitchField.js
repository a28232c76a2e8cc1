import { Switch } from "react-native";
import { colors } from "../theme/index.js";
import ListRow from "./ListRow.js";

export default function SwitchField({ label, hint, leading, value, onChange, disabled }) {
  return (
    <ListRow
      leading={leading}
      title={label}
      subtitle={hint}
      action={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.card}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
    />
  );
}
