import { OWNER_ROLES } from "../../domain/roles.js";

export const branchRoutes = [
  {
    name: "BranchList",
    getComponent: () => require("../../screens/branches/BranchListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "BranchForm",
    getComponent: () => require("../../screens/branches/BranchFormScreen.js").default,
    roles: OWNER_ROLES,
  },
];
