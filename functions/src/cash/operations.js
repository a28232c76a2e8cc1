export { confirmCashDrop } from "./confirmCashDrop.js";
export { correctCashCount } from "./correctCashCount.js";
export { voidCashDrop } from "./voidCashDrop.js";
