import { CASHIER_ROLES } from "../../domain/roles.js";
import LoyaltyScreen from "../../screens/loyalty/LoyaltyScreen.js";
import PointsHistoryScreen from "../../screens/loyalty/PointsHistoryScreen.js";

export const loyaltyRoutes = [
  { name: "Loyalty", component: LoyaltyScreen, roles: CASHIER_ROLES },
  { name: "PointsHistory", component: PointsHistoryScreen, roles: CASHIER_ROLES },
];
