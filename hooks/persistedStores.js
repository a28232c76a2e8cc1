// A persisted store starts to read its state when its module is evaluated, which the bundle defers
// until the first use. A bare import is not deferred, so these are hydrated before a screen opens.
import "../utils/serverTime.js";
import "./community/useMemberships.js";
import "./deliveries/useDutyStore.js";
import "./marketplace/useCartStore.js";
import "./usePreferenceStore.js";
