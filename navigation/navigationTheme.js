import { DefaultTheme } from "@react-navigation/native";
import { colors } from "../theme/index.js";

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};
