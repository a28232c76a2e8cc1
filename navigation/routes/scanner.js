import { OPERATOR_ROLES } from "../../domain/roles.js";
import ScannerScreen from "../../screens/scanner/ScannerScreen.js";

export const scannerRoutes = [{ name: "Scanner", component: ScannerScreen, roles: OPERATOR_ROLES }];
