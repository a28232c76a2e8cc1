import { OPERATOR_ROLES } from "../../domain/roles.js";

export const equipmentRoutes = [
  {
    name: "Equipment",
    getComponent: () => require("../../screens/equipment/EquipmentScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "EquipmentArchive",
    getComponent: () => require("../../screens/equipment/EquipmentArchiveScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "MachineDetail",
    getComponent: () => require("../../screens/equipment/MachineDetailScreen.js").default,
    roles: OPERATOR_ROLES,
  },
  {
    name: "StockItemDetail",
    getComponent: () => require("../../screens/equipment/StockItemDetailScreen.js").default,
    roles: OPERATOR_ROLES,
  },
];
