const NEW_ORDER_ACTION = { routeName: "NewOrder", icon: "add" };
const SCAN_ACTION = { routeName: "Scanner", icon: "scan" };

export const ROLE_TABS = {
  owner: {
    routeNames: ["Dashboard", "OrderList", "Community", "Menu"],
    centerAction: NEW_ORDER_ACTION,
  },
  cashier: {
    routeNames: ["Dashboard", "OrderList", "CashSession", "Menu"],
    centerAction: NEW_ORDER_ACTION,
  },
  operator: {
    routeNames: ["Dashboard", "OrderList", "Equipment", "Menu"],
    centerAction: SCAN_ACTION,
  },
  driver: { routeNames: ["DriverDeliveries", "Attendance", "Menu"], centerAction: null },
};

export const TAB_ICONS = {
  Dashboard: "home",
  OrderList: "receipt",
  Community: "people",
  CashSession: "calculator",
  Equipment: "cube",
  DriverDeliveries: "bicycle",
  Attendance: "finger-print",
  Menu: "grid",
};
