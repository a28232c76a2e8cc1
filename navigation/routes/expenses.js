import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";

export const expenseRoutes = [
  {
    name: "ExpenseList",
    getComponent: () => require("../../screens/expenses/ExpenseListScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ExpenseForm",
    getComponent: () => require("../../screens/expenses/ExpenseFormScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ExpenseDetail",
    getComponent: () => require("../../screens/expenses/ExpenseDetailScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ExpenseCategoryList",
    getComponent: () => require("../../screens/expenses/ExpenseCategoryListScreen.js").default,
    roles: OWNER_ROLES,
  },
];
