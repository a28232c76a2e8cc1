import { OWNER_ROLES } from "../../domain/roles.js";
import ReportScreen from "../../screens/reports/ReportScreen.js";
import WorkbookExportScreen from "../../screens/reports/workbook/WorkbookExportScreen.js";

export const reportRoutes = [
  { name: "Reports", component: ReportScreen, roles: OWNER_ROLES },
  { name: "WorkbookExport", component: WorkbookExportScreen, roles: OWNER_ROLES },
];
