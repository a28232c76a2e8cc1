import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import PackageFormScreen from "../../screens/prepaid/PackageFormScreen.js";
import PackageListScreen from "../../screens/prepaid/PackageListScreen.js";
import PrepaidHistoryScreen from "../../screens/prepaid/PrepaidHistoryScreen.js";
import PrepaidReceiptScreen from "../../screens/prepaid/PrepaidReceiptScreen.js";
import PrepaidScreen from "../../screens/prepaid/PrepaidScreen.js";

export const prepaidRoutes = [
  { name: "Prepaid", component: PrepaidScreen, roles: CASHIER_ROLES },
  { name: "PrepaidHistory", component: PrepaidHistoryScreen, roles: CASHIER_ROLES },
  { name: "PrepaidReceipt", component: PrepaidReceiptScreen, roles: CASHIER_ROLES },
  { name: "PackageList", component: PackageListScreen, roles: OWNER_ROLES },
  { name: "PackageForm", component: PackageFormScreen, roles: OWNER_ROLES },
];
