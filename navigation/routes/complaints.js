import { CASHIER_ROLES } from "../../domain/roles.js";
import ComplaintDetailScreen from "../../screens/complaints/ComplaintDetailScreen.js";
import ComplaintFormScreen from "../../screens/complaints/ComplaintFormScreen.js";
import ComplaintListScreen from "../../screens/complaints/ComplaintListScreen.js";
import ComplaintOrderPickerScreen from "../../screens/complaints/ComplaintOrderPickerScreen.js";

export const complaintRoutes = [
  { name: "ComplaintList", component: ComplaintListScreen, roles: CASHIER_ROLES },
  { name: "ComplaintOrderPicker", component: ComplaintOrderPickerScreen, roles: CASHIER_ROLES },
  { name: "ComplaintForm", component: ComplaintFormScreen, roles: CASHIER_ROLES },
  { name: "ComplaintDetail", component: ComplaintDetailScreen, roles: CASHIER_ROLES },
];
