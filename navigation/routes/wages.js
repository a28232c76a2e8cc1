import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";

export const wageRoutes = [
  {
    name: "PayslipList",
    getComponent: () => require("../../screens/wages/PayslipListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "WageRates",
    getComponent: () => require("../../screens/wages/WageRatesScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "OwnWages",
    getComponent: () => require("../../screens/wages/OwnWagesScreen.js").default,
    roles: ["cashier", "operator", "driver"],
  },
  {
    name: "PayslipDraft",
    getComponent: () => require("../../screens/wages/PayslipDraftScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "PayslipDetail",
    getComponent: () => require("../../screens/wages/PayslipDetailScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "WorkLog",
    getComponent: () => require("../../screens/wages/WorkLogScreen.js").default,
    roles: ALL_ROLES,
  },
];
