import { OPERATOR_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import AuditEventListScreen from "../../screens/audit/AuditEventListScreen.js";
import DashboardScreen from "../../screens/dashboard/DashboardScreen.js";
import ReportScreen from "../../screens/reports/ReportScreen.js";

export const reportRoutes = [
  { name: "Dashboard", component: DashboardScreen, roles: OPERATOR_ROLES },
  { name: "Reports", component: ReportScreen, roles: OWNER_ROLES },
  { name: "AuditEventList", component: AuditEventListScreen, roles: OWNER_ROLES },
];
