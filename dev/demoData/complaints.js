export async function seedComplaints() {}
