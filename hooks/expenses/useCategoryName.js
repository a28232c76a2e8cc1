import { useTranslation } from "react-i18next";
import { useSession } from "../useSession.js";

/** Returns `getCategoryName(category)`, for built-in categories and the business's own. */
export function useCategoryName() {
  const { t } = useTranslation();
  const { expenseCategories } = useSession().business;
  return (category) => expenseCategories[category]?.name ?? t(`expenseCategories.${category}`);
}
