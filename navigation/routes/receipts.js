import { CASHIER_ROLES, OPERATOR_ROLES, OWNER_ROLES } from "../../domain/roles.js";

export const receiptRoutes = [
  {
    name: "Receipt",
    getComponent: () => require("../../screens/receipts/ReceiptScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "SessionReport",
    getComponent: () => require("../../screens/receipts/SessionReportScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ReceiptSettings",
    getComponent: () => require("../../screens/receipts/ReceiptSettingsScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "ReceiptText",
    getComponent: () => require("../../screens/receipts/ReceiptTextScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "MissingPrinterApp",
    getComponent: () => require("../../screens/receipts/MissingPrinterAppScreen.js").default,
    roles: OPERATOR_ROLES,
  },
];
