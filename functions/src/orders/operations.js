export { cancelOrder } from "./cancelOrder.js";
export { createOrder } from "./createOrder.js";
export { editOrder } from "./editOrder.js";
export { refundOrder } from "./refundOrder.js";
export { settleOrders } from "./settleOrders.js";
export { voidPayment } from "./voidPayment.js";
