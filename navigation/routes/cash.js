import { CASHIER_ROLES } from "../../domain/roles.js";

export const cashRoutes = [
  {
    name: "CashDropDetail",
    getComponent: () => require("../../screens/cash/drops/CashDropDetailScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "CashSession",
    getComponent: () => require("../../screens/cash/CashSessionScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "CashSessionDetail",
    getComponent: () => require("../../screens/cash/CashSessionDetailScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "CashSessionHistory",
    getComponent: () => require("../../screens/cash/CashSessionHistoryScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "CloseCashSession",
    getComponent: () => require("../../screens/cash/CloseCashSessionScreen.js").default,
    roles: CASHIER_ROLES,
  },
];
