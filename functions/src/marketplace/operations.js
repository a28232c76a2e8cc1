export { cancelPurchase } from "./cancelPurchase.js";
export { connectGateway } from "./connectGateway.js";
export { createCheckout } from "./createCheckout.js";
export { refreshCheckout } from "./refreshCheckout.js";
export { resolveCheckoutFlag } from "./resolveCheckoutFlag.js";
export { resumeCheckout } from "./resumeCheckout.js";
