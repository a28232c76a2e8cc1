import { CASHIER_ROLES, DRIVER_ROLES } from "../../domain/roles.js";
import { useOwnOpenDeliveryCount } from "../../hooks/deliveries/useDeliveries.js";
import DeliveryDetailScreen from "../../screens/deliveries/DeliveryDetailScreen.js";
import DeliveryListScreen from "../../screens/deliveries/DeliveryListScreen.js";
import DriverCashScreen from "../../screens/deliveries/driverCash/DriverCashScreen.js";
import DriverDeliveriesScreen from "../../screens/deliveries/DriverDeliveriesScreen.js";

export const deliveryRoutes = [
  { name: "DeliveryList", component: DeliveryListScreen, roles: CASHIER_ROLES },
  { name: "DeliveryDetail", component: DeliveryDetailScreen, roles: CASHIER_ROLES },
  { name: "DriverCash", component: DriverCashScreen, roles: CASHIER_ROLES },
  {
    name: "DriverDeliveries",
    component: DriverDeliveriesScreen,
    roles: DRIVER_ROLES,
    useBadgeCount: useOwnOpenDeliveryCount,
  },
];
