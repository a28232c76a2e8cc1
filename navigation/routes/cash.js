import { CASHIER_ROLES } from "../../domain/roles.js";
import CashSessionDetailScreen from "../../screens/cash/CashSessionDetailScreen.js";
import CashSessionHistoryScreen from "../../screens/cash/CashSessionHistoryScreen.js";
import CashSessionScreen from "../../screens/cash/CashSessionScreen.js";
import CloseCashSessionScreen from "../../screens/cash/CloseCashSessionScreen.js";
import ExpenseDetailScreen from "../../screens/expenses/ExpenseDetailScreen.js";
import ExpenseFormScreen from "../../screens/expenses/ExpenseFormScreen.js";
import ExpenseListScreen from "../../screens/expenses/ExpenseListScreen.js";

export const cashRoutes = [
  { name: "CashSession", component: CashSessionScreen, roles: CASHIER_ROLES },
  { name: "CashSessionDetail", component: CashSessionDetailScreen, roles: CASHIER_ROLES },
  { name: "CashSessionHistory", component: CashSessionHistoryScreen, roles: CASHIER_ROLES },
  { name: "CloseCashSession", component: CloseCashSessionScreen, roles: CASHIER_ROLES },
  { name: "ExpenseList", component: ExpenseListScreen, roles: CASHIER_ROLES },
  { name: "ExpenseForm", component: ExpenseFormScreen, roles: CASHIER_ROLES },
  { name: "ExpenseDetail", component: ExpenseDetailScreen, roles: CASHIER_ROLES },
];
