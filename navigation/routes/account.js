import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import { ownCertificateRoutes } from "./training.js";

export const signedOutRoutes = [
  {
    name: "SignIn",
    getComponent: () => require("../../screens/account/auth/SignInScreen.js").default,
  },
  {
    name: "Register",
    getComponent: () => require("../../screens/account/auth/RegisterScreen.js").default,
  },
];

export const onboardingRoutes = [
  {
    name: "Welcome",
    getComponent: () => require("../../screens/account/auth/WelcomeScreen.js").default,
  },
  {
    name: "CreateBusiness",
    getComponent: () => require("../../screens/account/auth/CreateBusinessScreen.js").default,
  },
  {
    name: "FirstBranch",
    getComponent: () => require("../../screens/account/auth/FirstBranchScreen.js").default,
  },
  {
    name: "JoinBusiness",
    getComponent: () => require("../../screens/account/auth/JoinBusinessScreen.js").default,
  },
  ...ownCertificateRoutes,
];

export const accountRoutes = [
  {
    name: "Settings",
    getComponent: () => require("../../screens/account/settings/SettingsScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "Account",
    getComponent: () => require("../../screens/account/AccountScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "EmailVerification",
    getComponent: () =>
      require("../../screens/account/verification/EmailVerificationScreen.js").default,
    roles: OWNER_ROLES,
  },
];
