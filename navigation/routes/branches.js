import { OWNER_ROLES } from "../../domain/roles.js";
import BranchFormScreen from "../../screens/branches/BranchFormScreen.js";
import BranchListScreen from "../../screens/branches/BranchListScreen.js";

export const branchRoutes = [
  { name: "BranchList", component: BranchListScreen, roles: OWNER_ROLES },
  { name: "BranchForm", component: BranchFormScreen, roles: OWNER_ROLES },
];
