export { copyOrderToDeliveries } from "./copyOrderToDeliveries.js";
export { markOrderDelivered } from "./markOrderDelivered.js";
export { releaseDriverDeliveries } from "./releaseDriverDeliveries.js";
