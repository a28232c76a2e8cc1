import { CASHIER_ROLES } from "../../domain/roles.js";
import CustomerDetailScreen from "../../screens/customers/CustomerDetailScreen.js";
import CustomerListScreen from "../../screens/customers/CustomerListScreen.js";
import InactiveCustomerScreen from "../../screens/customers/InactiveCustomerScreen.js";

export const customerRoutes = [
  { name: "CustomerList", component: CustomerListScreen, roles: CASHIER_ROLES },
  { name: "CustomerDetail", component: CustomerDetailScreen, roles: CASHIER_ROLES },
  { name: "InactiveCustomers", component: InactiveCustomerScreen, roles: CASHIER_ROLES },
];
