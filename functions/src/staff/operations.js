export { createInvite } from "./createInvite.js";
export { leaveBusiness } from "./leaveBusiness.js";
export { redeemInvite } from "./redeemInvite.js";
export { revokeInvite } from "./revokeInvite.js";
export { updateProfile } from "./updateProfile.js";
export { updateStaff } from "./updateStaff.js";
