export { createBusiness } from "./createBusiness.js";
export { createInvite } from "./createInvite.js";
export { deleteAccount } from "./deleteAccount.js";
export { eraseBusiness } from "./eraseBusiness.js";
export { leaveBusiness } from "./leaveBusiness.js";
export { redeemInvite } from "./redeemInvite.js";
export { updateProfile } from "./updateProfile.js";
export { updateStaff } from "./updateStaff.js";
