export async function seedOperations() {}
