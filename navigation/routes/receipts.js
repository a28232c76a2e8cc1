import { CASHIER_ROLES, OPERATOR_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import MissingPrinterAppScreen from "../../screens/receipts/MissingPrinterAppScreen.js";
import ReceiptScreen from "../../screens/receipts/ReceiptScreen.js";
import ReceiptSettingsScreen from "../../screens/receipts/ReceiptSettingsScreen.js";
import ReceiptTextScreen from "../../screens/receipts/ReceiptTextScreen.js";
import SessionReportScreen from "../../screens/receipts/SessionReportScreen.js";

export const receiptRoutes = [
  { name: "Receipt", component: ReceiptScreen, roles: OPERATOR_ROLES },
  { name: "SessionReport", component: SessionReportScreen, roles: CASHIER_ROLES },
  { name: "ReceiptSettings", component: ReceiptSettingsScreen, roles: OPERATOR_ROLES },
  { name: "ReceiptText", component: ReceiptTextScreen, roles: OWNER_ROLES },
  { name: "MissingPrinterApp", component: MissingPrinterAppScreen, roles: OPERATOR_ROLES },
];
