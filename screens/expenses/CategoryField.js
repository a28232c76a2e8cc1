import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Field from "../../components/Field.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import SelectableTile from "../../components/SelectableTile.js";
import Text from "../../components/Text.js";
import { EXPENSE_CATEGORIES } from "../../domain/expenses/expense.js";
import { CATEGORY_ICONS } from "./expenseDisplay.js";

export default function CategoryField({ label, error, value, onChange }) {
  const { t } = useTranslation();

  function renderCategory(category) {
    const isSelected = category === value;
    const name = t(`expenseCategories.${category}`);
    return (
      <SelectableTile
        key={category}
        label={name}
        isSelected={isSelected}
        onPress={() => onChange(category)}
        style={styles.tile}
      >
        <Icon name={CATEGORY_ICONS[category]} tone={isSelected ? "primary" : "secondary"} />
        <Text variant="captionStrong" tone={isSelected ? "primary" : "default"} align="center">
          {name}
        </Text>
      </SelectableTile>
    );
  }

  return (
    <Field label={label} error={error}>
      <Row wrap align="stretch">
        {EXPENSE_CATEGORIES.map(renderCategory)}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: "30%", alignItems: "center", gap: 2, paddingHorizontal: 2 },
});
