import { useEffect } from "react";
import { subscribeToUser } from "../../data/account/session.js";
import { clearOfflineCache } from "../../utils/offlineCache.js";
import { setUser, useSessionStore } from "../useSessionStore.js";

/** Returns the signed-in user, null when signed out, or undefined while Auth starts. */
export function useAuthUser(auth) {
  const user = useSessionStore((state) => state.user);

  useEffect(() => {
    const unsubscribe = subscribeToUser(auth, setUser);
    return () => {
      unsubscribe();
      setUser(undefined);
    };
  }, [auth]);

  useEffect(() => {
    if (user === null) clearOfflineCache();
  }, [user]);

  return user;
}
