import { OWNER_ROLES } from "../../domain/roles.js";

export const reportRoutes = [
  {
    name: "Reports",
    getComponent: () => require("../../screens/reports/ReportScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "WorkbookExport",
    getComponent: () => require("../../screens/reports/workbook/WorkbookExportScreen.js").default,
    roles: OWNER_ROLES,
  },
];
