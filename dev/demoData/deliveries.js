export async function seedDeliveries() {}
