export { recordAttendance } from "./recordAttendance.js";
