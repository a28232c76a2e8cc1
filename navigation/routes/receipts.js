export const receiptRoutes = [];
