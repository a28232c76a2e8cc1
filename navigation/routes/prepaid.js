import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";

export const prepaidRoutes = [
  {
    name: "Prepaid",
    getComponent: () => require("../../screens/prepaid/PrepaidScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "PrepaidHistory",
    getComponent: () => require("../../screens/prepaid/PrepaidHistoryScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "PrepaidReceipt",
    getComponent: () => require("../../screens/prepaid/PrepaidReceiptScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "PackageList",
    getComponent: () => require("../../screens/prepaid/PackageListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "PackageForm",
    getComponent: () => require("../../screens/prepaid/PackageFormScreen.js").default,
    roles: OWNER_ROLES,
  },
];
