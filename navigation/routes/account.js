import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import AccountScreen from "../../screens/account/AccountScreen.js";
import CreateBusinessScreen from "../../screens/account/auth/CreateBusinessScreen.js";
import FirstBranchScreen from "../../screens/account/auth/FirstBranchScreen.js";
import JoinBusinessScreen from "../../screens/account/auth/JoinBusinessScreen.js";
import RegisterScreen from "../../screens/account/auth/RegisterScreen.js";
import SignInScreen from "../../screens/account/auth/SignInScreen.js";
import WelcomeScreen from "../../screens/account/auth/WelcomeScreen.js";
import SettingsScreen from "../../screens/account/settings/SettingsScreen.js";
import EmailVerificationScreen from "../../screens/account/verification/EmailVerificationScreen.js";
import { ownCertificateRoutes } from "./training.js";

export const signedOutRoutes = [
  { name: "SignIn", component: SignInScreen },
  { name: "Register", component: RegisterScreen },
];

export const onboardingRoutes = [
  { name: "Welcome", component: WelcomeScreen },
  { name: "CreateBusiness", component: CreateBusinessScreen },
  { name: "FirstBranch", component: FirstBranchScreen },
  { name: "JoinBusiness", component: JoinBusinessScreen },
  ...ownCertificateRoutes,
];

export const accountRoutes = [
  { name: "Settings", component: SettingsScreen, roles: ALL_ROLES },
  { name: "Account", component: AccountScreen, roles: ALL_ROLES },
  { name: "EmailVerification", component: EmailVerificationScreen, roles: OWNER_ROLES },
];
