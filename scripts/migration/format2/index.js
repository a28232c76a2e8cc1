export { transforms as community } from "./community.js";
export { transforms as orders } from "./orders.js";
