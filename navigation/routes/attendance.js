import { ALL_ROLES, OWNER_ROLES } from "../../domain/roles.js";

export const attendanceRoutes = [
  {
    name: "Attendance",
    getComponent: () => require("../../screens/attendance/AttendanceScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "AttendanceLog",
    getComponent: () => require("../../screens/attendance/AttendanceLogScreen.js").default,
    roles: OWNER_ROLES,
  },
];
