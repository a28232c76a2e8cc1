import SignInScreen from "../../screens/auth/SignInScreen.js";

export const signedOutRoutes = [{ name: "SignIn", component: SignInScreen }];

export const onboardingRoutes = [];

export const accountRoutes = [];
