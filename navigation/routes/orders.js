import { CASHIER_ROLES, OPERATOR_ROLES } from "../../domain/roles.js";
import NewOrderScreen from "../../screens/orders/NewOrderScreen.js";
import OrderDetailScreen from "../../screens/orders/OrderDetailScreen.js";
import OrderEditScreen from "../../screens/orders/OrderEditScreen.js";
import OrderListScreen from "../../screens/orders/OrderListScreen.js";
import WeighOrderScreen from "../../screens/orders/WeighOrderScreen.js";

export const orderRoutes = [
  { name: "OrderList", component: OrderListScreen, roles: OPERATOR_ROLES },
  { name: "OrderDetail", component: OrderDetailScreen, roles: OPERATOR_ROLES },
  { name: "NewOrder", component: NewOrderScreen, roles: CASHIER_ROLES },
  { name: "OrderEdit", component: OrderEditScreen, roles: CASHIER_ROLES },
  { name: "WeighOrder", component: WeighOrderScreen, roles: CASHIER_ROLES },
];
