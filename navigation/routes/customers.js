import { CASHIER_ROLES } from "../../domain/roles.js";

export const customerRoutes = [
  {
    name: "CustomerList",
    getComponent: () => require("../../screens/customers/CustomerListScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "CustomerDetail",
    getComponent: () => require("../../screens/customers/CustomerDetailScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "InactiveCustomers",
    getComponent: () => require("../../screens/customers/InactiveCustomerScreen.js").default,
    roles: CASHIER_ROLES,
  },
];
