export { confirmCashDrop } from "./confirmCashDrop.js";
export { voidCashDrop } from "./voidCashDrop.js";
