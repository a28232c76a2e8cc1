import { CASHIER_ROLES } from "../../domain/roles.js";
import CustomerBalanceScreen from "../../screens/receivables/CustomerBalanceScreen.js";
import ReceivableListScreen from "../../screens/receivables/ReceivableListScreen.js";

export const receivableRoutes = [
  { name: "ReceivableList", component: ReceivableListScreen, roles: CASHIER_ROLES },
  { name: "CustomerBalance", component: CustomerBalanceScreen, roles: CASHIER_ROLES },
];
