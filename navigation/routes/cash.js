import { CASHIER_ROLES } from "../../domain/roles.js";
import CashSessionDetailScreen from "../../screens/cash/CashSessionDetailScreen.js";
import CashSessionHistoryScreen from "../../screens/cash/CashSessionHistoryScreen.js";
import CashSessionScreen from "../../screens/cash/CashSessionScreen.js";
import CloseCashSessionScreen from "../../screens/cash/CloseCashSessionScreen.js";
import CashDropDetailScreen from "../../screens/cash/drops/CashDropDetailScreen.js";

export const cashRoutes = [
  { name: "CashDropDetail", component: CashDropDetailScreen, roles: CASHIER_ROLES },
  { name: "CashSession", component: CashSessionScreen, roles: CASHIER_ROLES },
  { name: "CashSessionDetail", component: CashSessionDetailScreen, roles: CASHIER_ROLES },
  { name: "CashSessionHistory", component: CashSessionHistoryScreen, roles: CASHIER_ROLES },
  { name: "CloseCashSession", component: CloseCashSessionScreen, roles: CASHIER_ROLES },
];
