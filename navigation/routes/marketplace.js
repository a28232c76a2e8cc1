export const marketplaceRoutes = [];
