import { CASHIER_ROLES } from "../../domain/roles.js";
import CustomerDetailScreen from "../../screens/customers/CustomerDetailScreen.js";
import CustomerListScreen from "../../screens/customers/CustomerListScreen.js";
import LoyaltyScreen from "../../screens/loyalty/LoyaltyScreen.js";
import PointsHistoryScreen from "../../screens/loyalty/PointsHistoryScreen.js";
import CustomerBalanceScreen from "../../screens/receivables/CustomerBalanceScreen.js";
import ReceivableListScreen from "../../screens/receivables/ReceivableListScreen.js";

export const customerRoutes = [
  { name: "CustomerList", component: CustomerListScreen, roles: CASHIER_ROLES },
  { name: "CustomerDetail", component: CustomerDetailScreen, roles: CASHIER_ROLES },
  { name: "ReceivableList", component: ReceivableListScreen, roles: CASHIER_ROLES },
  { name: "CustomerBalance", component: CustomerBalanceScreen, roles: CASHIER_ROLES },
  { name: "Loyalty", component: LoyaltyScreen, roles: CASHIER_ROLES },
  { name: "PointsHistory", component: PointsHistoryScreen, roles: CASHIER_ROLES },
];
