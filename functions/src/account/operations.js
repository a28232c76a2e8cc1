export { createBusiness } from "./createBusiness.js";
export { deleteAccount } from "./deleteAccount.js";
export { reportError } from "./reportError.js";
