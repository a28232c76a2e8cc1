import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import AccountScreen from "../../screens/account/AccountScreen.js";
import CreateBusinessScreen from "../../screens/account/auth/CreateBusinessScreen.js";
import FirstBranchScreen from "../../screens/account/auth/FirstBranchScreen.js";
import JoinBusinessScreen from "../../screens/account/auth/JoinBusinessScreen.js";
import RegisterScreen from "../../screens/account/auth/RegisterScreen.js";
import SignInScreen from "../../screens/account/auth/SignInScreen.js";
import WelcomeScreen from "../../screens/account/auth/WelcomeScreen.js";
import SettingsScreen from "../../screens/account/settings/SettingsScreen.js";
import BranchFormScreen from "../../screens/branches/BranchFormScreen.js";
import BranchListScreen from "../../screens/branches/BranchListScreen.js";
import InviteDetailScreen from "../../screens/staff/InviteDetailScreen.js";
import InviteStaffScreen from "../../screens/staff/InviteStaffScreen.js";
import StaffListScreen from "../../screens/staff/StaffListScreen.js";

export const signedOutRoutes = [
  { name: "SignIn", component: SignInScreen },
  { name: "Register", component: RegisterScreen },
];

export const onboardingRoutes = [
  { name: "Welcome", component: WelcomeScreen },
  { name: "CreateBusiness", component: CreateBusinessScreen },
  { name: "FirstBranch", component: FirstBranchScreen },
  { name: "JoinBusiness", component: JoinBusinessScreen },
];

export const accountRoutes = [
  { name: "Settings", component: SettingsScreen, roles: ALL_ROLES },
  { name: "Account", component: AccountScreen, roles: ALL_ROLES },
  { name: "StaffList", component: StaffListScreen, roles: OWNER_ROLES },
  { name: "InviteStaff", component: InviteStaffScreen, roles: OWNER_ROLES },
  { name: "InviteDetail", component: InviteDetailScreen, roles: OWNER_ROLES },
  { name: "BranchList", component: BranchListScreen, roles: OWNER_ROLES },
  { name: "BranchForm", component: BranchFormScreen, roles: OWNER_ROLES },
];
