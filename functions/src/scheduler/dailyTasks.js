// A task is `async (date) => {}`. It must be idempotent, because a failure repeats every task.
export { completeErasures } from "../account/eraseBusiness.js";
export { expireCashRemainders } from "../cash/expireCashRemainders.js";
export { issueScheduledDues } from "../community/issueScheduledDues.js";
export { expirePackages } from "../prepaid/expirePackages.js";
