import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import ServiceFormScreen from "../../screens/services/ServiceFormScreen.js";
import ServiceListScreen from "../../screens/services/ServiceListScreen.js";

export const serviceRoutes = [
  { name: "ServiceList", component: ServiceListScreen, roles: CASHIER_ROLES },
  { name: "ServiceForm", component: ServiceFormScreen, roles: OWNER_ROLES },
];
