import { ALL_ROLES } from "../../domain/roles.js";
import { useMenuBadgeCount } from "../../screens/menu/useMenuBadgeCount.js";
import { accountRoutes } from "./account.js";
import { attendanceRoutes } from "./attendance.js";
import { auditRoutes } from "./audit.js";
import { branchRoutes } from "./branches.js";
import { cashRoutes } from "./cash.js";
import { communityRoutes } from "./community.js";
import { complaintRoutes } from "./complaints.js";
import { customerRoutes } from "./customers.js";
import { dashboardRoutes } from "./dashboard.js";
import { deliveryRoutes } from "./deliveries.js";
import { equipmentRoutes } from "./equipment.js";
import { expenseRoutes } from "./expenses.js";
import { importRoutes } from "./imports.js";
import { loyaltyRoutes } from "./loyalty.js";
import { marketplaceRoutes } from "./marketplace.js";
import { messageRoutes } from "./messages.js";
import { orderRoutes } from "./orders.js";
import { prepaidRoutes } from "./prepaid.js";
import { receiptRoutes } from "./receipts.js";
import { receivableRoutes } from "./receivables.js";
import { reportRoutes } from "./reports.js";
import { scannerRoutes } from "./scanner.js";
import { serviceRoutes } from "./services.js";
import { staffRoutes } from "./staff.js";
import { trainingRoutes } from "./training.js";
import { transferRoutes } from "./transfers.js";
import { wageRoutes } from "./wages.js";

// A route is `{ name, getComponent, roles }`. `getComponent` evaluates the screen's module when it
// first opens, instead of at launch. A tab route may add the hook `useBadgeCount`.
const routes = [
  {
    name: "Menu",
    getComponent: () => require("../../screens/menu/MenuScreen.js").default,
    roles: ALL_ROLES,
    useBadgeCount: useMenuBadgeCount,
  },
  ...accountRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...branchRoutes,
  ...cashRoutes,
  ...communityRoutes,
  ...complaintRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...deliveryRoutes,
  ...equipmentRoutes,
  ...expenseRoutes,
  ...importRoutes,
  ...loyaltyRoutes,
  ...marketplaceRoutes,
  ...messageRoutes,
  ...orderRoutes,
  ...prepaidRoutes,
  ...receiptRoutes,
  ...receivableRoutes,
  ...reportRoutes,
  ...scannerRoutes,
  ...serviceRoutes,
  ...staffRoutes,
  ...trainingRoutes,
  ...transferRoutes,
  ...wageRoutes,
];

export function getRoleRoutes(role) {
  return routes.filter((route) => route.roles.includes(role));
}
