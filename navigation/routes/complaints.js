import { CASHIER_ROLES } from "../../domain/roles.js";

export const complaintRoutes = [
  {
    name: "ComplaintList",
    getComponent: () => require("../../screens/complaints/ComplaintListScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ComplaintOrderPicker",
    getComponent: () => require("../../screens/complaints/ComplaintOrderPickerScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ComplaintForm",
    getComponent: () => require("../../screens/complaints/ComplaintFormScreen.js").default,
    roles: CASHIER_ROLES,
  },
  {
    name: "ComplaintDetail",
    getComponent: () => require("../../screens/complaints/ComplaintDetailScreen.js").default,
    roles: CASHIER_ROLES,
  },
];
