import { OPERATOR_ROLES } from "../../domain/roles.js";

export const transferRoutes = [
  {
    name: "TransferList",
    getComponent: () => require("../../screens/transfers/TransferListScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "TransferBatch",
    getComponent: () => require("../../screens/transfers/TransferBatchScreen.js").default,
    roles: OPERATOR_ROLES,
  },
];
