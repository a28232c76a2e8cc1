export { correctEmail } from "./correctEmail.js";
export { createBusiness } from "./createBusiness.js";
export { deleteAccount } from "./deleteAccount.js";
export { endOtherSignIns } from "./endOtherSignIns.js";
export { endRevokedSignIns } from "./endRevokedSignIns.js";
export { reportError } from "./reportError.js";
