import { OWNER_ROLES } from "../../domain/roles.js";

/** The routes of a shared device while no one is signed in. */
export const sharedDeviceRoutes = [
  {
    name: "PinSignIn",
    getComponent: () => require("../../screens/staff/pinSignIn/PinSignInScreen.js").default,
  },
  {
    name: "EmailSignIn",
    getComponent: () => require("../../screens/staff/pinSignIn/EmailSignInScreen.js").default,
  },
];

export const staffRoutes = [
  {
    name: "AddStaff",
    getComponent: () => require("../../screens/staff/AddStaffScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "SharedDeviceList",
    getComponent: () =>
      require("../../screens/staff/sharedDevices/SharedDeviceListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "StaffList",
    getComponent: () => require("../../screens/staff/StaffListScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "InviteStaff",
    getComponent: () => require("../../screens/staff/InviteStaffScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "InviteDetail",
    getComponent: () => require("../../screens/staff/InviteDetailScreen.js").default,
    roles: OWNER_ROLES,
  },
];
