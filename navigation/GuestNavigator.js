import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ScreenErrorBoundary from "../components/errorBoundaries/ScreenErrorBoundary.js";
import { navigationTheme } from "./navigationTheme.js";
import { stackListeners } from "./stackListeners.js";

const Stack = createNativeStackNavigator();

/** The stack of a user who is signed out or has no business yet. */
export default function GuestNavigator({ routes }) {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={ScreenErrorBoundary}
        screenListeners={stackListeners}
        screenOptions={{ headerShown: false }}
      >
        {routes.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
