import { OPERATOR_ROLES } from "../../domain/roles.js";

export const scannerRoutes = [
  {
    name: "Scanner",
    getComponent: () => require("../../screens/scanner/ScannerScreen.js").default,
    roles: OPERATOR_ROLES,
  },
];
