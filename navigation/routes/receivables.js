import { CASHIER_ROLES } from "../../domain/roles.js";

export const receivableRoutes = [
  {
    name: "ReceivableList",
    getComponent: () => require("../../screens/receivables/ReceivableListScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "CustomerBalance",
    getComponent: () => require("../../screens/receivables/CustomerBalanceScreen.js").default,
    roles: CASHIER_ROLES,
  },
];
