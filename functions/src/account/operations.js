export { createBusiness } from "./createBusiness.js";
export { deleteAccount } from "./deleteAccount.js";
