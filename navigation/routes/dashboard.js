import { OPERATOR_ROLES } from "../../domain/roles.js";

export const dashboardRoutes = [
  {
    name: "Dashboard",
    getComponent: () => require("../../screens/dashboard/DashboardScreen.js").default,
    roles: OPERATOR_ROLES,
  },
];
