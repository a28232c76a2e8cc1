import { CASHIER_ROLES } from "../../domain/roles.js";
import DeliveryDetailScreen from "../../screens/deliveries/DeliveryDetailScreen.js";
import DeliveryListScreen from "../../screens/deliveries/DeliveryListScreen.js";
import DriverDeliveriesScreen from "../../screens/deliveries/DriverDeliveriesScreen.js";

export const deliveryRoutes = [
  { name: "DeliveryList", component: DeliveryListScreen, roles: CASHIER_ROLES },
  { name: "DeliveryDetail", component: DeliveryDetailScreen, roles: CASHIER_ROLES },
  { name: "DriverDeliveries", component: DriverDeliveriesScreen, roles: ["driver"] },
];
