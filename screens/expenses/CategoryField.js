import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Field from "../../components/Field.js";
import Icon from "../../components/Icon.js";
import SelectableTile from "../../components/SelectableTile.js";
import Text from "../../components/Text.js";
import TileGrid from "../../components/TileGrid.js";
import {
  EXPENSE_CATEGORIES,
  listCustomCategories,
} from "../../domain/expenses/expenseCategories.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import ExpenseCategorySheet from "./ExpenseCategorySheet.js";
import { getCategoryIcon } from "./expenseDisplay.js";

function CategoryTile({ icon, name, isSelected = false, onPress }) {
  return (
    <SelectableTile label={name} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <Icon name={icon} tone="primary" />
      <Text
        variant="captionStrong"
        tone={isSelected ? "primary" : "default"}
        align="center"
        numberOfLines={3}
      >
        {name}
      </Text>
    </SelectableTile>
  );
}

export default function CategoryField({ label, error, value, onChange }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const getCategoryName = useCategoryName();
  const [isAdding, setIsAdding] = useState(false);
  const customIds = listCustomCategories(useSession().business)
    .filter(({ isArchived }) => !isArchived)
    .map(({ id }) => id);

  return (
    <Field label={label} error={error}>
      <TileGrid columnCount={3}>
        {[...EXPENSE_CATEGORIES, ...customIds].map((category) => (
          <CategoryTile
            key={category}
            icon={getCategoryIcon(category)}
            name={getCategoryName(category)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
        {isOwner && (
          <CategoryTile
            icon="add"
            name={t("customCategories.add")}
            onPress={() => setIsAdding(true)}
          />
        )}
      </TileGrid>
      {isAdding && <ExpenseCategorySheet onSaved={onChange} onClose={() => setIsAdding(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
});
