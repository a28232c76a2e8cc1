import { CASHIER_ROLES, OPERATOR_ROLES } from "../../domain/roles.js";

export const orderRoutes = [
  {
    name: "OrderList",
    getComponent: () => require("../../screens/orders/OrderListScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "OrderDetail",
    getComponent: () => require("../../screens/orders/OrderDetailScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "NewOrder",
    getComponent: () => require("../../screens/orders/NewOrderScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "OrderEdit",
    getComponent: () => require("../../screens/orders/OrderEditScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "WeighOrder",
    getComponent: () => require("../../screens/orders/WeighOrderScreen.js").default,
    roles: CASHIER_ROLES,
  },
];
