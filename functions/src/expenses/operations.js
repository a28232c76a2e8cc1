export { voidExpense } from "./voidExpense.js";
