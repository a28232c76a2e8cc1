import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import StatusBadge from "../../components/StatusBadge.js";
import { listCustomCategories } from "../../domain/expenses/expenseCategories.js";
import { useSession } from "../../hooks/useSession.js";
import ExpenseCategorySheet from "./ExpenseCategorySheet.js";
import { getCategoryIcon } from "./expenseDisplay.js";

export default function ExpenseCategoryListScreen() {
  const { t } = useTranslation();
  const categories = listCustomCategories(useSession().business);
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <ScreenContainer
      title={t("customCategories.title")}
      footer={
        <Button icon="add" label={t("customCategories.add")} onPress={() => setSheetProps({})} />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          illustration="priceTag"
          title={t("customCategories.emptyTitle")}
          hint={t("customCategories.emptyHint")}
        />
      ) : (
        <ListCard>
          {categories.map((category) => (
            <ListRow
              key={category.id}
              leading={<IconTile icon={getCategoryIcon(category.id)} tone="warning" />}
              title={category.name}
              trailing={
                category.isArchived && <StatusBadge label={t("customCategories.archived")} />
              }
              onPress={() => setSheetProps({ category })}
            />
          ))}
        </ListCard>
      )}
      {sheetProps && <ExpenseCategorySheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </ScreenContainer>
  );
}
