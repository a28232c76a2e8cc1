import { useEffect } from "react";
import { subscribeToToken, subscribeToUser } from "../../data/account/session.js";
import { clearOfflineCache } from "../../utils/offlineCache.js";
import { clearDuty } from "../deliveries/useDutyStore.js";
import { setToken, setUser, useSessionStore } from "../useSessionStore.js";

function clearUserState() {
  clearOfflineCache();
  clearDuty();
}

/** Returns the signed-in user, null when signed out, or undefined while Auth starts. */
export function useAuthUser(auth) {
  const user = useSessionStore((state) => state.user);

  useEffect(() => subscribeToToken(auth, setToken), [auth]);

  useEffect(() => {
    const unsubscribe = subscribeToUser(auth, setUser);
    return () => {
      unsubscribe();
      setUser(undefined);
      setToken(null);
    };
  }, [auth]);

  useEffect(() => {
    if (user === null) clearUserState();
  }, [user]);

  return user;
}

/** Returns the claims of the user's ID token, or null while they are unknown. */
export function useToken() {
  return useSessionStore(({ user, token }) => (user && token?.sub === user.uid ? token : null));
}

/** Returns false while the token is unknown, and for a PIN sign-in without an email. */
export function useNeedsEmailVerification() {
  return useToken()?.email_verified === false;
}
