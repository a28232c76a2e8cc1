import { CASHIER_ROLES } from "../../domain/roles.js";

export const loyaltyRoutes = [
  {
    name: "Loyalty",
    getComponent: () => require("../../screens/loyalty/LoyaltyScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "PointsHistory",
    getComponent: () => require("../../screens/loyalty/PointsHistoryScreen.js").default,
    roles: CASHIER_ROLES,
  },
];
