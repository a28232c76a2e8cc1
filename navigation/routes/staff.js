import { OWNER_ROLES } from "../../domain/roles.js";
import InviteDetailScreen from "../../screens/staff/InviteDetailScreen.js";
import InviteStaffScreen from "../../screens/staff/InviteStaffScreen.js";
import StaffListScreen from "../../screens/staff/StaffListScreen.js";

export const staffRoutes = [
  { name: "StaffList", component: StaffListScreen, roles: OWNER_ROLES },
  { name: "InviteStaff", component: InviteStaffScreen, roles: OWNER_ROLES },
  { name: "InviteDetail", component: InviteDetailScreen, roles: OWNER_ROLES },
];
