export { createWorkbook } from "./createWorkbook.js";
export { planWorkbook } from "./planWorkbook.js";
