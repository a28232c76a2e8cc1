import { OWNER_ROLES } from "../../domain/roles.js";
import ReportScreen from "../../screens/reports/ReportScreen.js";

export const reportRoutes = [{ name: "Reports", component: ReportScreen, roles: OWNER_ROLES }];
