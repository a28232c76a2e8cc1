// Auth reports its stored user only after a request to its server, which can stall for a minute.
// Until then the app runs as the last user, from the offline copy. Requests wait for Auth.
import { useEffect, useState } from "react";
import { readCacheEntry, writeCacheEntry } from "../../utils/offlineCache.js";

const CACHE_OWNER_ID = "device";
const CACHE_KEY = "lastUser";

/** Returns `authUser`, or the cached user while `authUser` is undefined. */
export function useCachedUser(authUser) {
  const [cachedUser, setCachedUser] = useState();

  useEffect(() => {
    readCacheEntry(CACHE_OWNER_ID, CACHE_KEY).then((entry) => setCachedUser(entry?.data));
  }, []);

  return authUser === undefined ? cachedUser : authUser;
}

/** Stores `user` for the next launch. Erasing the offline copy erases it too. */
export function useUserCaching(user) {
  useEffect(() => {
    writeCacheEntry(CACHE_OWNER_ID, CACHE_KEY, user, { isPinned: true });
  }, [user]);
}
