import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSession } from "../hooks/useSession.js";
import SharedDeviceFrame from "../screens/staff/pinSignIn/SharedDeviceFrame.js";
import { getRoleRoutes } from "./routes/index.js";
import StaffListeners from "./StaffListeners.js";
import StaffScreenLayout from "./StaffScreenLayout.js";
import TabBar from "./TabBar.js";
import { ROLE_TABS } from "./tabs.js";

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { role } = useSession().staff;
  const roleRoutes = getRoleRoutes(role);
  const { routeNames, centerAction } = ROLE_TABS[role];
  const routes = routeNames.flatMap((name) => roleRoutes.filter((route) => route.name === name));

  return (
    <SharedDeviceFrame>
      <StaffListeners />
      <Tab.Navigator
        screenLayout={StaffScreenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} routes={routes} centerAction={centerAction} />}
      >
        {routes.map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tab.Navigator>
    </SharedDeviceFrame>
  );
}
