import { OPERATOR_ROLES } from "../../domain/roles.js";
import DashboardScreen from "../../screens/dashboard/DashboardScreen.js";

export const dashboardRoutes = [
  { name: "Dashboard", component: DashboardScreen, roles: OPERATOR_ROLES },
];
