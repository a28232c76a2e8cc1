import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import AttendanceLogScreen from "../../screens/attendance/AttendanceLogScreen.js";
import AttendanceScreen from "../../screens/attendance/AttendanceScreen.js";

export const attendanceRoutes = [
  { name: "Attendance", component: AttendanceScreen, roles: ALL_ROLES },
  { name: "AttendanceLog", component: AttendanceLogScreen, roles: OWNER_ROLES },
];
