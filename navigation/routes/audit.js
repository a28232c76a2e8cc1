import { OWNER_ROLES } from "../../domain/roles.js";
import AuditEventListScreen from "../../screens/audit/AuditEventListScreen.js";

export const auditRoutes = [
  { name: "AuditEventList", component: AuditEventListScreen, roles: OWNER_ROLES },
];
