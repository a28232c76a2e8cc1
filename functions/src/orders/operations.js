export { cancelOrder } from "./cancelOrder.js";
export { changeOrderCustomer } from "./changeOrderCustomer.js";
export { createOrder } from "./createOrder.js";
export { createRewashOrder } from "./createRewashOrder.js";
export { editOrder } from "./editOrder.js";
export { refundOrder } from "./refundOrder.js";
export { reopenComplaint } from "./reopenComplaint.js";
export { reverseWriteOff } from "./reverseWriteOff.js";
export { settleOrders } from "./settleOrders.js";
export { voidPayment } from "./voidPayment.js";
export { weighOrder } from "./weighOrder.js";
export { writeOffOrder } from "./writeOffOrder.js";

// These serve every area. They are in this callable because it stays warm.
export { discardSave } from "../saves/discardSave.js";
export { readSave } from "../saves/readSave.js";
export { readServerTimeMs } from "./readServerTimeMs.js";
