import { useTranslation } from "react-i18next";
import { getCategoryName } from "../../domain/expenses/expenseCategories.js";
import { useSession } from "../useSession.js";

/** Returns `getCategoryName(category)`, for built-in categories and the business's own. */
export function useCategoryName() {
  const { t } = useTranslation();
  const { business } = useSession();
  return (category) => getCategoryName(category, business, t);
}
