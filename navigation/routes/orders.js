import { CASHIER_ROLES, OPERATOR_ROLES } from "../../domain/roles.js";
import NewOrderScreen from "../../screens/orders/NewOrderScreen.js";
import OrderCorrectionScreen from "../../screens/orders/OrderCorrectionScreen.js";
import OrderDetailScreen from "../../screens/orders/OrderDetailScreen.js";
import OrderListScreen from "../../screens/orders/OrderListScreen.js";

export const orderRoutes = [
  { name: "OrderList", component: OrderListScreen, roles: OPERATOR_ROLES },
  { name: "OrderDetail", component: OrderDetailScreen, roles: OPERATOR_ROLES },
  { name: "NewOrder", component: NewOrderScreen, roles: CASHIER_ROLES },
  { name: "OrderEdit", component: OrderCorrectionScreen, roles: CASHIER_ROLES },
];
