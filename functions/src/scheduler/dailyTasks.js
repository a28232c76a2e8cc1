// A task is `async (date) => {}`. It must be idempotent, because a failure repeats every task.
export { issueScheduledDues } from "../community/issueScheduledDues.js";
