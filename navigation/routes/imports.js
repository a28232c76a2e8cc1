import { OWNER_ROLES } from "../../domain/roles.js";

export const importRoutes = [
  {
    name: "Import",
    getComponent: () => require("../../screens/imports/ImportScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "ImportDetail",
    getComponent: () => require("../../screens/imports/ImportDetailScreen.js").default,
    roles: OWNER_ROLES,
  },
];
