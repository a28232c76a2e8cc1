export const attendanceRoutes = [];
