import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useOrderDraftStore } from "../hooks/orders/useOrderDraftStore.js";
import { RouteNamesContext } from "../hooks/useCanOpenRoute.js";
import { useClient } from "../hooks/useClient.js";
import { useSession } from "../hooks/useSession.js";
import { ignoreStaleActions } from "./ignoreStaleActions.js";
import { navigationTheme } from "./navigationTheme.js";
import { getRoleRoutes } from "./routes/index.js";
import { stackListeners } from "./stackListeners.js";
import StaffScreenLayout from "./StaffScreenLayout.js";
import TabNavigator from "./TabNavigator.js";

const Stack = createNativeStackNavigator();
const ORDER_DRAFT_STATE = { routes: [{ name: "Tabs" }, { name: "NewOrder" }] };

/** Tab routes are in the stack too, so `navigate(name)` works from every screen. */
export default function StaffNavigator({ navigationProps }) {
  const { role } = useSession().staff;
  const initialState = useOrderDraftStore().getDraft(useClient()) ? ORDER_DRAFT_STATE : undefined;
  const routes = useMemo(() => getRoleRoutes(role), [role]);
  const routeNames = useMemo(() => routes.map((route) => route.name), [routes]);

  return (
    <RouteNamesContext value={routeNames}>
      <NavigationContainer
        key={role}
        theme={navigationTheme}
        initialState={initialState}
        {...navigationProps}
      >
        <Stack.Navigator
          UNSTABLE_router={ignoreStaleActions}
          screenLayout={StaffScreenLayout}
          screenListeners={stackListeners}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {routes.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </RouteNamesContext>
  );
}
