import { OWNER_ROLES } from "../../domain/roles.js";

export const auditRoutes = [
  {
    name: "AuditEventList",
    getComponent: () => require("../../screens/audit/AuditEventListScreen.js").default,
    roles: OWNER_ROLES,
  },
];
