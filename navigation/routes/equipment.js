import { OPERATOR_ROLES } from "../../domain/roles.js";
import EquipmentArchiveScreen from "../../screens/equipment/EquipmentArchiveScreen.js";
import EquipmentScreen from "../../screens/equipment/EquipmentScreen.js";
import MachineDetailScreen from "../../screens/equipment/MachineDetailScreen.js";
import StockItemDetailScreen from "../../screens/equipment/StockItemDetailScreen.js";

export const equipmentRoutes = [
  { name: "Equipment", component: EquipmentScreen, roles: OPERATOR_ROLES },
  { name: "EquipmentArchive", component: EquipmentArchiveScreen, roles: OPERATOR_ROLES },
  { name: "MachineDetail", component: MachineDetailScreen, roles: OPERATOR_ROLES },
  { name: "StockItemDetail", component: StockItemDetailScreen, roles: OPERATOR_ROLES },
];
