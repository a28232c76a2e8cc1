import { CASHIER_ROLES, DRIVER_ROLES } from "../../domain/roles.js";
import { useOwnOpenDeliveryCount } from "../../hooks/deliveries/useDeliveries.js";

export const deliveryRoutes = [
  {
    name: "DeliveryList",
    getComponent: () => require("../../screens/deliveries/DeliveryListScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "DeliveryDetail",
    getComponent: () => require("../../screens/deliveries/DeliveryDetailScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "DriverCash",
    getComponent: () => require("../../screens/deliveries/driverCash/DriverCashScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "DriverDeliveries",
    getComponent: () => require("../../screens/deliveries/DriverDeliveriesScreen.js").default,
    roles: DRIVER_ROLES,
    useBadgeCount: useOwnOpenDeliveryCount,
  },
];
