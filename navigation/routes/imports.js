import { OWNER_ROLES } from "../../domain/roles.js";
import ImportDetailScreen from "../../screens/imports/ImportDetailScreen.js";
import ImportScreen from "../../screens/imports/ImportScreen.js";

export const importRoutes = [
  { name: "Import", component: ImportScreen, roles: OWNER_ROLES },
  { name: "ImportDetail", component: ImportDetailScreen, roles: OWNER_ROLES },
];
