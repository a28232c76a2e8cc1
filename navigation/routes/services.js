import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import PricingSettingsScreen from "../../screens/account/settings/PricingSettingsScreen.js";
import ArchivedServicesScreen from "../../screens/services/ArchivedServicesScreen.js";
import FragranceListScreen from "../../screens/services/FragranceListScreen.js";
import ServiceFormScreen from "../../screens/services/ServiceFormScreen.js";
import ServiceListScreen from "../../screens/services/ServiceListScreen.js";
import StarterServicesScreen from "../../screens/services/StarterServicesScreen.js";

export const serviceRoutes = [
  { name: "ServiceList", component: ServiceListScreen, roles: CASHIER_ROLES },
  { name: "ServiceForm", component: ServiceFormScreen, roles: OWNER_ROLES },
  { name: "StarterServices", component: StarterServicesScreen, roles: OWNER_ROLES },
  { name: "ArchivedServices", component: ArchivedServicesScreen, roles: OWNER_ROLES },
  { name: "FragranceList", component: FragranceListScreen, roles: OWNER_ROLES },
  { name: "PricingSettings", component: PricingSettingsScreen, roles: OWNER_ROLES },
];
