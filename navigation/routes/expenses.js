import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import ExpenseCategoryListScreen from "../../screens/expenses/ExpenseCategoryListScreen.js";
import ExpenseDetailScreen from "../../screens/expenses/ExpenseDetailScreen.js";
import ExpenseFormScreen from "../../screens/expenses/ExpenseFormScreen.js";
import ExpenseListScreen from "../../screens/expenses/ExpenseListScreen.js";

export const expenseRoutes = [
  { name: "ExpenseList", component: ExpenseListScreen, roles: CASHIER_ROLES },
  { name: "ExpenseForm", component: ExpenseFormScreen, roles: CASHIER_ROLES },
  { name: "ExpenseDetail", component: ExpenseDetailScreen, roles: CASHIER_ROLES },
  { name: "ExpenseCategoryList", component: ExpenseCategoryListScreen, roles: OWNER_ROLES },
];
