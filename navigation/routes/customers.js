import { CASHIER_ROLES } from "../../domain/roles.js";
import CustomerDetailScreen from "../../screens/customers/CustomerDetailScreen.js";
import CustomerListScreen from "../../screens/customers/CustomerListScreen.js";

export const customerRoutes = [
  { name: "CustomerList", component: CustomerListScreen, roles: CASHIER_ROLES },
  { name: "CustomerDetail", component: CustomerDetailScreen, roles: CASHIER_ROLES },
];
