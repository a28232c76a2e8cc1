export { copyCustomerToOrders } from "./copyCustomerToOrders.js";
