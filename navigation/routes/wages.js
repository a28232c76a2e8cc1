import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import OwnWagesScreen from "../../screens/wages/OwnWagesScreen.js";
import PayslipDetailScreen from "../../screens/wages/PayslipDetailScreen.js";
import PayslipDraftScreen from "../../screens/wages/PayslipDraftScreen.js";
import PayslipListScreen from "../../screens/wages/PayslipListScreen.js";
import WageRatesScreen from "../../screens/wages/WageRatesScreen.js";
import WorkLogScreen from "../../screens/wages/WorkLogScreen.js";

export const wageRoutes = [
  { name: "PayslipList", component: PayslipListScreen, roles: OWNER_ROLES },
  { name: "WageRates", component: WageRatesScreen, roles: OWNER_ROLES },
  { name: "OwnWages", component: OwnWagesScreen, roles: ["cashier", "operator", "driver"] },
  { name: "PayslipDraft", component: PayslipDraftScreen, roles: ALL_ROLES },
  { name: "PayslipDetail", component: PayslipDetailScreen, roles: ALL_ROLES },
  { name: "WorkLog", component: WorkLogScreen, roles: ALL_ROLES },
];
