import { OWNER_ROLES } from "../../domain/roles.js";
import AddStaffScreen from "../../screens/staff/AddStaffScreen.js";
import InviteDetailScreen from "../../screens/staff/InviteDetailScreen.js";
import InviteStaffScreen from "../../screens/staff/InviteStaffScreen.js";
import EmailSignInScreen from "../../screens/staff/pinSignIn/EmailSignInScreen.js";
import PinSignInScreen from "../../screens/staff/pinSignIn/PinSignInScreen.js";
import SharedDeviceListScreen from "../../screens/staff/sharedDevices/SharedDeviceListScreen.js";
import StaffListScreen from "../../screens/staff/StaffListScreen.js";

/** The routes of a shared device while no one is signed in. */
export const sharedDeviceRoutes = [
  { name: "PinSignIn", component: PinSignInScreen },
  { name: "EmailSignIn", component: EmailSignInScreen },
];

export const staffRoutes = [
  { name: "AddStaff", component: AddStaffScreen, roles: OWNER_ROLES },
  { name: "SharedDeviceList", component: SharedDeviceListScreen, roles: OWNER_ROLES },
  { name: "StaffList", component: StaffListScreen, roles: OWNER_ROLES },
  { name: "InviteStaff", component: InviteStaffScreen, roles: OWNER_ROLES },
  { name: "InviteDetail", component: InviteDetailScreen, roles: OWNER_ROLES },
];
