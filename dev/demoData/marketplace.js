export async function seedMarketplace() {}
