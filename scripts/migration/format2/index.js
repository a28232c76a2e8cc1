export { transforms as branches } from "./branches.js";
export { transforms as community } from "./community.js";
export { transforms as customers } from "./customers.js";
export { transforms as orders } from "./orders.js";
export { transforms as pricing } from "./pricing.js";
export { transforms as search } from "./search.js";
export { transforms as services } from "./services.js";
export { transforms as workCredits } from "./workCredits.js";
