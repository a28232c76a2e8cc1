import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";

export const serviceRoutes = [
  {
    name: "ServiceList",
    getComponent: () => require("../../screens/services/ServiceListScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ServiceForm",
    getComponent: () => require("../../screens/services/ServiceFormScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "StarterServices",
    getComponent: () => require("../../screens/services/StarterServicesScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "ArchivedServices",
    getComponent: () => require("../../screens/services/ArchivedServicesScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "FragranceList",
    getComponent: () => require("../../screens/services/FragranceListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "PricingSettings",
    getComponent: () => require("../../screens/account/settings/PricingSettingsScreen.js").default,
    roles: OWNER_ROLES,
  },
];
