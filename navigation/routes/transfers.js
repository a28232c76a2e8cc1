import { OPERATOR_ROLES } from "../../domain/roles.js";
import TransferBatchScreen from "../../screens/transfers/TransferBatchScreen.js";
import TransferListScreen from "../../screens/transfers/TransferListScreen.js";

export const transferRoutes = [
  { name: "TransferList", component: TransferListScreen, roles: OPERATOR_ROLES },
  { name: "TransferBatch", component: TransferBatchScreen, roles: OPERATOR_ROLES },
];
