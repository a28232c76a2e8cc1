export { deleteCustomer } from "./deleteCustomer.js";
export { mergeCustomers } from "./mergeCustomers.js";
export { resumeCustomerMerge } from "./resumeCustomerMerge.js";
