export async function seedSummaries() {}
