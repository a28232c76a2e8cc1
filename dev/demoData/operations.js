import { listAttendanceDocuments } from "./attendance.js";
import { BUSINESSES } from "./catalog.js";
import { listEquipmentDocuments } from "./equipment.js";
import { writeDocuments } from "./support.js";

export function seedOperations({ now, orders }) {
  const [business] = BUSINESSES;
  const entries = [
    ...listAttendanceDocuments({ business, now }),
    ...listEquipmentDocuments({ orders, now }),
  ];
  return writeDocuments(
    entries.map(([path, fields]) => [`businesses/${business.id}/${path}`, fields]),
  );
}
