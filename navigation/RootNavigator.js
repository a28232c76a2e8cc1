import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { useAuthUser } from "../hooks/account/useAuthUser.js";
import { useOwnStaff, useUserRecord } from "../hooks/account/useSessionRecords.js";
import { ClientContext, useClient } from "../hooks/useClient.js";
import AccessRevokedScreen from "../screens/account/startup/AccessRevokedScreen.js";
import StartupScreen from "../screens/account/startup/StartupScreen.js";
import GuestNavigator from "./GuestNavigator.js";
import { onboardingRoutes, signedOutRoutes } from "./routes/account.js";
import SessionProvider from "./SessionProvider.js";
import StaffNavigator from "./StaffNavigator.js";
import VersionGate from "./VersionGate.js";

function BusinessGate({ children }) {
  const businessClient = useClient();
  const ownStaff = useOwnStaff();
  const staff = ownStaff.data;
  const client = useMemo(() => ({ ...businessClient, staff }), [businessClient, staff]);

  if (staff === undefined) return <StartupScreen result={ownStaff} />;
  if (!staff?.active) return <AccessRevokedScreen />;
  return <ClientContext value={client}>{children}</ClientContext>;
}

function UserGate({ children }) {
  const userClient = useClient();
  const userRecord = useUserRecord();
  const businessId = userRecord.data?.businessId;
  const client = useMemo(() => ({ ...userClient, businessId }), [userClient, businessId]);

  if (userRecord.data === undefined) return <StartupScreen result={userRecord} />;
  if (!businessId) return <GuestNavigator routes={onboardingRoutes} />;
  return <ClientContext value={client}>{children}</ClientContext>;
}

/** Selects the navigator. Each gate loads one record and adds it to the client. */
export default function RootNavigator({ firebase, navigationProps }) {
  const user = useAuthUser(firebase.auth);
  const userId = user?.uid;
  const client = useMemo(() => ({ ...firebase, userId }), [firebase, userId]);

  return (
    <ClientContext value={client}>
      <StatusBar style="dark" />
      <VersionGate>
        {user === undefined && <StartupScreen />}
        {user === null && <GuestNavigator routes={signedOutRoutes} />}
        {user && (
          <UserGate key={userId}>
            <BusinessGate>
              <SessionProvider user={user}>
                <StaffNavigator navigationProps={navigationProps} />
              </SessionProvider>
            </BusinessGate>
          </UserGate>
        )}
      </VersionGate>
    </ClientContext>
  );
}
