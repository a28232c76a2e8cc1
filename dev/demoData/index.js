import { seedAttendance } from "./attendance.js";
import { seedBusinesses } from "./businesses.js";
import { seedCommunity } from "./community.js";
import { seedComplaints } from "./complaints.js";
import { seedDeliveries } from "./deliveries.js";
import { seedEquipment } from "./equipment.js";
import { seedMarketplace } from "./marketplace.js";
import { seedStaff } from "./staff.js";
import { seedSummaries } from "./summaries.js";
import { seedTrading } from "./trading.js";
import { seedTraining } from "./training.js";
import { seedWages } from "./wages.js";

/** Writes the demo data, dated relative to now. Firestore triggers must be off. */
export async function seedDemoData() {
  const now = new Date();
  await seedBusinesses({ now });
  await seedStaff({ now });
  const context = { now, ...(await seedTrading({ now })) };
  const seedFunctions = [
    seedAttendance,
    seedCommunity,
    seedComplaints,
    seedDeliveries,
    seedEquipment,
    seedMarketplace,
    seedTraining,
    seedSummaries,
  ];
  await Promise.all(seedFunctions.map((seed) => seed(context)));
  await seedWages(context);
}
