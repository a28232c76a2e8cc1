export const cashRoutes = [];
