import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { EXPENSE_CATEGORIES } from "../../domain/expense.js";
import { colors, radii, spacing, tones } from "../../theme/index.js";
import { CATEGORY_ICONS } from "./expenseDisplay.js";

export default function CategoryField({ label, error, value, onChange }) {
  const { t } = useTranslation();

  function renderCategory(category) {
    const isSelected = category === value;
    const name = t(`expenseCategories.${category}`);
    return (
      <Card
        key={category}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onChange(category)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Icon name={CATEGORY_ICONS[category]} tone={isSelected ? "primary" : "secondary"} />
        <Text variant="captionStrong" tone={isSelected ? "primary" : "default"} align="center">
          {name}
        </Text>
      </Card>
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
  option: {
    flexBasis: "30%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: tones.primary.tint, borderColor: colors.primary },
});
